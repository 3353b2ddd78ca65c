export { NewNoticeScreen as default } from '@/features/feed/NewNoticeScreen';
