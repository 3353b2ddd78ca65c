import type { RequestCategory, RequestStatus } from '@varanda/api';
import type { BadgeProps, IconName, Tone } from '@varanda/ui';
import { t } from './messages';

export interface Tile {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_TILES: Record<RequestCategory, Tile> = {
  plumbing: { icon: 'water', tone: 'info' },
  electrical: { icon: 'flash', tone: 'warning' },
  elevator: { icon: 'swap-vertical', tone: 'neutral' },
  structure: { icon: 'hammer', tone: 'primary' },
  cleaning: { icon: 'sparkles', tone: 'info' },
  security: { icon: 'shield-checkmark', tone: 'primary' },
  garden: { icon: 'leaf', tone: 'success' },
  other: { icon: 'construct', tone: 'neutral' },
};

export const STATUS_TILES: Record<RequestStatus, Tile> = {
  open: { icon: 'refresh', tone: 'warning' },
  in_progress: { icon: 'construct', tone: 'info' },
  resolved: { icon: 'checkmark', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'neutral' },
};

export function getStatusBadge(status: RequestStatus): BadgeProps {
  return { label: t(`status_${status}`), tone: STATUS_TILES[status].tone };
}
