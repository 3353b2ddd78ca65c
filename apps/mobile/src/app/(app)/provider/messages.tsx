export { ThreadsTab as default } from '@/features/chat/ThreadsScreen';
