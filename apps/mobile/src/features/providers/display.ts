import { ProviderCategory, type QuoteDetail, type QuoteLine, type QuoteStatus } from '@varanda/api';
import type { BadgeProps, IconName, Tone } from '@varanda/ui';
import { formatMoney, joinParts } from '@/i18n/format';
import { getCategoryLabel, tQuote } from './messages';

const CATEGORY_ICONS: Record<ProviderCategory, IconName> = {
  plumbing: 'water',
  electrical: 'flash',
  painting: 'color-fill',
  cleaning: 'sparkles',
  renovation: 'hammer',
  locksmith: 'key',
  air_conditioning: 'snow',
  gardening: 'leaf',
  elevators: 'swap-vertical',
  security: 'videocam',
  moving: 'cube',
  other: 'construct',
};

const STATUS_TONES: Record<QuoteStatus, Tone> = {
  requested: 'warning',
  offered: 'info',
  accepted: 'primary',
  declined: 'neutral',
  completed: 'success',
};

export const CATEGORY_OPTIONS = Object.values(ProviderCategory).map((value) => ({
  value,
  label: getCategoryLabel(value),
  icon: CATEGORY_ICONS[value],
}));

export function formatCategories(categories: ProviderCategory[]): string {
  return joinParts(...categories.map((category) => getCategoryLabel(category)));
}

export function getStatusBadge(status: QuoteStatus): BadgeProps {
  return { label: tQuote(`status_${status}`), tone: STATUS_TONES[status] };
}

export function formatPrice({ priceCents, isMonthly }: QuoteLine): string | undefined {
  if (priceCents === null) return undefined;
  const price = formatMoney(priceCents);
  return isMonthly ? tQuote('monthly', { price }) : price;
}

export function isLowestPrice({ priceCents, status, alternatives }: QuoteDetail): boolean {
  const otherPrices = alternatives.flatMap((other) =>
    other.status === 'offered' ? (other.priceCents ?? []) : [],
  );
  if (status !== 'offered' || priceCents === null || otherPrices.length === 0) return false;
  return priceCents < Math.min(...otherPrices);
}
