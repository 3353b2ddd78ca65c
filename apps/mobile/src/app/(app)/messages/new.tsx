import { ContactsScreen } from '@/features/chat/ContactsScreen';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(ContactsScreen);
