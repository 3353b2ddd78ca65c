import type { Topic } from '@varanda/api';
import type { IconName, Tone } from '@varanda/ui';

export const TOPIC_TILES: Record<Topic, { icon: IconName; tone: Tone }> = {
  urgent_notices: { icon: 'alert-circle', tone: 'danger' },
  notices: { icon: 'megaphone', tone: 'info' },
  community: { icon: 'chatbubble', tone: 'success' },
  charges: { icon: 'wallet', tone: 'primary' },
  spending: { icon: 'trending-down', tone: 'success' },
  purchases: { icon: 'basket', tone: 'primary' },
  packages: { icon: 'cube', tone: 'warning' },
  bookings: { icon: 'calendar', tone: 'info' },
  requests: { icon: 'construct', tone: 'warning' },
  quotes: { icon: 'hammer', tone: 'info' },
  messages: { icon: 'chatbubbles', tone: 'success' },
  membership: { icon: 'people', tone: 'neutral' },
};
