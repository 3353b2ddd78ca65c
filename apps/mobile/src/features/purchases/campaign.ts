import type { GroupPurchaseLine } from '@varanda/api';
import type { BadgeProps } from '@varanda/ui';
import { differenceInMinutes } from 'date-fns';
import { formatMoney, formatNumber } from '@/i18n/format';
import { t } from './messages';

export const MAX_QTY = 100_000;
const MINUTES_PER_DAY = 24 * 60;
const CLOSED_BADGES = {
  succeeded: { tone: 'info', icon: 'car' },
  delivered: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'neutral', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'ban' },
} as const;

/** The fields that group and joint purchases share. */
export type Campaign = Omit<GroupPurchaseLine, 'photos' | 'shopPriceCents' | 'maxQty' | 'myQty'>;
export type PriceStep = Campaign['tiers'][number];

/** The unit price if the campaign succeeds with `totalQty`, or with its minimum. */
function getTierPrice(campaign: Campaign, totalQty: number): number {
  const qty = Math.max(totalQty, campaign.minQty);
  const reached = campaign.tiers.filter((tier) => tier.minQty <= qty);
  return Math.min(campaign.unitPriceCents, ...reached.map((tier) => tier.unitPriceCents));
}

/** The minimum, then each tier above it. */
export function listPriceSteps(campaign: Campaign): PriceStep[] {
  const { minQty, tiers } = campaign;
  const first = { minQty, unitPriceCents: getTierPrice(campaign, minQty) };
  return [first, ...tiers.filter((tier) => tier.minQty > minQty)];
}

/** The cost of `qty` now, and if so many others withdraw that only the minimum is reached. */
export function estimateCost(campaign: Campaign, currentQty: number, qty: number) {
  const totalQty = campaign.committedQty - currentQty + qty;
  return {
    expectedCents: qty * getTierPrice(campaign, totalQty),
    maxCents: qty * getTierPrice(campaign, qty),
  };
}

export function isAccepting({ status, deadline }: Campaign, now: Date): boolean {
  return status === 'open' && now < new Date(deadline);
}

export function formatQuantity(qty: number, unitLabel = ''): string {
  return unitLabel && qty !== 1
    ? `${formatNumber(qty)} ${unitLabel}`
    : t('itemCount', { count: qty, qty: formatNumber(qty) });
}

export function describeNextGoal(campaign: Campaign): string {
  const { committedQty, minQty, priceCents } = campaign;
  const missingQty = minQty - committedQty;
  if (missingQty > 0)
    return t('moreForMinimum', { count: missingQty, qty: formatNumber(missingQty) });
  const steps = listPriceSteps(campaign);
  const next = steps.find((step) => step.unitPriceCents < priceCents);
  if (!next) return t(steps.length > 1 ? 'bestPrice' : 'onTrack');
  const price = formatMoney(next.unitPriceCents);
  return t('moreForPrice', { qty: formatNumber(next.minQty - committedQty), price });
}

export function getProgressColor({ status }: Campaign) {
  if (status === 'open') return 'primary';
  return status === 'failed' || status === 'cancelled' ? 'textMuted' : 'success';
}

export function getStatusBadge(campaign: Campaign, now: Date): BadgeProps {
  const { status } = campaign;
  if (status !== 'open') return { ...CLOSED_BADGES[status], label: t(`status_${status}`) };
  const minutes = differenceInMinutes(campaign.deadline, now, { roundingMethod: 'ceil' });
  if (minutes >= MINUTES_PER_DAY) {
    const count = Math.round(minutes / MINUTES_PER_DAY);
    return { icon: 'time', label: t('closesInDays', { count }) };
  }
  const urgent = { icon: 'time', tone: 'warning' } as const;
  if (minutes <= 0) return { ...urgent, label: t('closing') };
  if (minutes < 60) return { ...urgent, label: t('closesInMinutes', { count: minutes }) };
  return { ...urgent, label: t('closesInHours', { count: Math.floor(minutes / 60) }) };
}
