import type { AlertLine } from '@varanda/api';
import { Badge, Button, Callout, Card, Column, IconTile, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { MoneySentence } from '@/components/MoneySentence';
import { useShare } from '@/features/spending/share';
import { describeAlert, tAlert } from './alertText';
import {
  BenchmarkScale,
  describeBenchmark,
  isAbovePeers,
  PotentialBadge,
  useBenchmark,
} from './Benchmark';
import { tContract } from './contractMessages';

export function AlertHeading({ alert, text }: { alert: AlertLine; text?: string }) {
  const description = describeAlert(alert);
  return (
    <Row align="flex-start">
      <IconTile icon={description.icon} tone="warning" />
      <Column gap="xs" fill>
        <Text variant="label">{description.title}</Text>
        <MoneySentence color="textMuted" text={text ?? description.text} />
      </Column>
    </Row>
  );
}

export function AlertCard({ alert }: { alert: AlertLine }) {
  const share = useShare();
  const { status, tenderId } = alert;
  const benchmark = useBenchmark(alert.kind === 'contract_renewal' ? alert.category : null);
  const isExpensive = benchmark && isAbovePeers(benchmark);
  const action = tenderId
    ? {
        label: alert.bidCount
          ? tContract('seeBids', { count: alert.bidCount })
          : tContract('seeTender'),
        path: `/bids/${tenderId}`,
      }
    : { label: tAlert('review'), path: `/savings/alerts/${alert.id}` };
  return (
    <Card>
      <AlertHeading alert={alert} text={isExpensive ? describeBenchmark(benchmark) : undefined} />
      {isExpensive && <BenchmarkScale benchmark={benchmark} />}
      {status !== 'open' && !tenderId && (
        <Callout
          tone={status === 'acted' ? 'success' : 'neutral'}
          title={tAlert(status)}
          text={alert.note ?? ''}
        />
      )}
      <Row gap="sm" wrap>
        <Row style={styles.figure}>
          {isExpensive ? (
            <PotentialBadge benchmark={benchmark} />
          ) : (
            share && (
              <Badge
                tone="warning"
                label={tAlert('costPerUnit', { amount: share.formatPerUnit(alert.costCents) })}
              />
            )
          )}
        </Row>
        <Column style={styles.action}>
          <Button
            compact
            variant="soft"
            label={action.label}
            onPress={() => router.push(action.path)}
          />
        </Column>
      </Row>
    </Card>
  );
}

// The badge takes the free width of a shared line. A button that wraps takes its whole line.
const styles = StyleSheet.create({
  figure: { flexGrow: 1000, maxWidth: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
