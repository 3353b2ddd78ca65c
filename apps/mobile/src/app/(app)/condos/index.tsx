export { CondoSwitcherScreen as default } from '@/features/condos/CondoSwitcherScreen';
