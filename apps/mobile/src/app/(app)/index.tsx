export { HomeRedirect as default } from '@/session/HomeRedirect';
