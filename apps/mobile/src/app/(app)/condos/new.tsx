export { CreateCondoScreen as default } from '@/features/condos/CreateCondoScreen';
