import { Callout, Card, DetailRow, Divider, Section, Text } from '@varanda/ui';
import { formatDate, formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import type { Campaign } from './campaign';
import { t } from './messages';

type CampaignDetail = Campaign & {
  description: string;
  supplier: string;
  cancelNote: string | null;
};

/** Explains why a failed or cancelled campaign did not go ahead. */
export function OutcomeCallout({ campaign }: { campaign: CampaignDetail }) {
  if (campaign.cancelNote) {
    return <Callout icon="ban" title={t('status_cancelled')} text={campaign.cancelNote} />;
  }
  if (campaign.status !== 'failed') return null;
  const qty = formatNumber(campaign.committedQty);
  return <Callout text={t('failedText', { qty, minimum: formatNumber(campaign.minQty) })} />;
}

interface AboutCardProps {
  campaign: CampaignDetail & { deliveryDetails?: string };
  /** Label and value of further rows. A row without a value is omitted. */
  extraRows?: [string, string | number | null][];
}

export function AboutCard({ campaign, extraRows = [] }: AboutCardProps) {
  const { description, deliveryDetails } = campaign;
  const rows: typeof extraRows = [
    [t('deadline'), formatDate(campaign.deadline, 'dateTime', useCondo().timeZone)],
    [t('supplier'), campaign.supplier],
    ...extraRows,
  ];
  return (
    <Section title={t('about')}>
      <Card>
        {description ? (
          <>
            <Text>{description}</Text>
            <Divider />
          </>
        ) : null}
        {rows.map(([label, value]) =>
          value ? (
            <DetailRow
              key={label}
              label={label}
              value={typeof value === 'number' ? formatNumber(value) : value}
            />
          ) : null,
        )}
        {deliveryDetails ? (
          <Callout icon="cube" title={t('delivery')} text={deliveryDetails} />
        ) : null}
      </Card>
    </Section>
  );
}
