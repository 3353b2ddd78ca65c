import { AmenitiesScreen } from '@/features/amenities/AmenitiesScreen';
import { tTabs } from '@/session/HomeTabs';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(AmenitiesScreen, { tabTitle: tTabs('amenities') });
