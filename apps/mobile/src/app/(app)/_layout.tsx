export { SignedInLayout as default } from '@/session/SignedInLayout';
