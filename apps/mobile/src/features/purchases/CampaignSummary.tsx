import { Callout, Card, DetailRow, Text } from '@varanda/ui';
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
  campaign: CampaignDetail;
  /** Label and value of further rows. A row without a value is omitted. */
  extraRows: [string, string | number | null][];
}

export function AboutCard({ campaign, extraRows }: AboutCardProps) {
  const rows: AboutCardProps['extraRows'] = [
    [t('deadline'), formatDate(campaign.deadline, 'dateTime', useCondo().timeZone)],
    [t('supplier'), campaign.supplier],
    ...extraRows,
  ];
  return (
    <Card gap="sm">
      <Text variant="subheading" role="heading">
        {t('about')}
      </Text>
      {campaign.description ? <Text>{campaign.description}</Text> : null}
      {rows.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={String(value)} /> : null,
      )}
    </Card>
  );
}
