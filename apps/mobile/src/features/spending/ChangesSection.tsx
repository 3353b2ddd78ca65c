import type { SpendingSummary } from '@varanda/api';
import { Card, Icon, Row, Section, Text } from '@varanda/ui';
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
            <Text fill>{text}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
