import type { SpendingSummary } from '@varanda/api';
import { Card, Icon, Row, Section } from '@varanda/ui';
import { MoneySentence } from '@/components/MoneySentence';
import { describeChanges } from './changes';
import { t } from './messages';

export function ChangesSection({ summary }: { summary: SpendingSummary }) {
  const changes = describeChanges(summary);
  if (changes.length === 0) return null;
  return (
    <Section title={t('whatChanged')}>
      <Card>
        {changes.map(({ text, differenceCents }) => (
          <Row key={text}>
            <Icon
              name={differenceCents > 0 ? 'trending-up' : 'trending-down'}
              color={differenceCents > 0 ? 'warning' : 'success'}
            />
            <MoneySentence fill text={text} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
