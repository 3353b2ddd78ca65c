export { CrashScreen as ErrorBoundary } from '@/session/CrashScreen';
export { SignedInLayout as default } from '@/session/SignedInLayout';
