export { HomeTabs as default } from '@/session/HomeTabs';
