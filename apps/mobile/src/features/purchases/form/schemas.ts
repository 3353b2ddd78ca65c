import { ExtendGroupPurchaseBody, OpenGroupPurchaseBody } from '@varanda/api/validation';
import { addDays } from 'date-fns';
import type { z } from 'zod';
import { formatApiDate, formatMoney } from '@/i18n/format';
import { buildTimestamp } from '@/i18n/timeZones';
import type { PriceStep } from '../campaign';
import { t } from '../messages';

export const MAX_TIER_COUNT = 5;
const DEFAULT_DURATION_DAYS = 7;
const DEFAULT_CLOSING_TIME = '18:00';

export function getDefaultDeadline(timeZone: string): string {
  const day = addDays(new Date(), DEFAULT_DURATION_DAYS);
  return buildTimestamp(formatApiDate(day, timeZone), DEFAULT_CLOSING_TIME, timeZone);
}

function checkDeadline({ deadline }: { deadline: string }, context: z.RefinementCtx): void {
  if (new Date(deadline) > new Date()) return;
  context.addIssue({ code: 'custom', path: ['deadline'], message: t('deadlinePassed') });
}

interface CampaignValues extends PriceStep {
  deadline: string;
  tiers?: PriceStep[];
  maxQty?: number | null;
}

/** Checks the rules that span fields, so that each error appears beside its field. */
export function checkCampaign(values: CampaignValues, context: z.RefinementCtx): void {
  const addIssue = (path: (string | number)[], message: string) =>
    context.addIssue({ code: 'custom', path, message });
  checkDeadline(values, context);
  let previous: PriceStep = { minQty: 0, unitPriceCents: values.unitPriceCents };
  for (const [index, tier] of (values.tiers ?? []).entries()) {
    if (tier.minQty <= previous.minQty) {
      addIssue(['tiers', index, 'minQty'], t('tierQtyTooLow', { qty: previous.minQty }));
    }
    if (tier.unitPriceCents > previous.unitPriceCents) {
      const price = formatMoney(previous.unitPriceCents);
      addIssue(['tiers', index, 'unitPriceCents'], t('tierPriceTooHigh', { price }));
    }
    previous = tier;
  }
  const highestQty = Math.max(values.minQty, previous.minQty);
  if (values.maxQty && values.maxQty < highestQty) {
    addIssue(['maxQty'], t('capTooLow', { qty: highestQty }));
  }
}

export const DeadlineForm = ExtendGroupPurchaseBody.superRefine(checkDeadline);
export const PurchaseFormSchema = OpenGroupPurchaseBody.superRefine(checkCampaign);
