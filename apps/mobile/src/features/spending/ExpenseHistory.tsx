import type { ExpenseRevisionLine, ExpenseValues } from '@varanda/api';
import { Badge, Card, DetailRow, Row, Section, Text } from '@varanda/ui';
import { formatDate, formatMoney, formatNumber } from '@/i18n/format';
import { Byline } from './Byline';
import { getCategoryLabel, getFundLabel } from './categories';
import { tForm } from './formMessages';
import { t } from './messages';

const FIELDS: [label: string, format: (values: ExpenseValues) => string | null | undefined][] = [
  [tForm('amount'), ({ amountCents }) => formatMoney(amountCents)],
  [tForm('description'), ({ description }) => description],
  [tForm('supplier'), ({ supplier }) => supplier],
  [tForm('category'), ({ category }) => getCategoryLabel(category)],
  [tForm('date'), ({ date }) => formatDate(date)],
  [t('fund'), ({ fund }) => fund && getFundLabel(fund)],
  [t('consumption'), ({ consumption }) => (consumption ? formatNumber(consumption) : null)],
  [tForm('receipt'), ({ receiptCount }) => formatNumber(receiptCount)],
  [tForm('restrict'), ({ receiptRestriction }) => receiptRestriction],
];

function ChangedFields({ before, after }: { before: ExpenseValues; after: ExpenseValues }) {
  return FIELDS.filter(([, format]) => format(before) !== format(after)).map(([label, format]) => (
    <DetailRow
      key={label}
      label={label}
      value={`${format(before) || t('emptyValue')} → ${format(after) || t('emptyValue')}`}
    />
  ));
}

export function ExpenseHistory({ revisions }: { revisions: ExpenseRevisionLine[] }) {
  if (revisions.length === 0) return null;
  return (
    <Section title={t('history')}>
      {revisions.map(({ id, author, createdAt, reason, before, after }) => (
        <Card key={id} gap="sm">
          <Byline person={author} timestamp={createdAt} />
          <Text>{reason}</Text>
          {after ? (
            <ChangedFields before={before} after={after} />
          ) : (
            <Row>
              <Badge label={t('voided')} />
            </Row>
          )}
        </Card>
      ))}
    </Section>
  );
}
