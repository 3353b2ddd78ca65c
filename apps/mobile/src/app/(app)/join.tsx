export { JoinScreen as default } from '@/features/condos/JoinScreen';
