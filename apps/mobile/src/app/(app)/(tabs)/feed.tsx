import { FeedScreen } from '@/features/feed/FeedScreen';
import { tTabs } from '@/session/HomeTabs';
import { requireCondo } from '@/session/requireCondo';

export default requireCondo(FeedScreen, { tabTitle: tTabs('feed') });
