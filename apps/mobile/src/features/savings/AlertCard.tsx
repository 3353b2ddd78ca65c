import type { AlertLine } from '@varanda/api';
import { Badge, Button, Card, Column, IconTile, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { useShare } from '@/features/spending/share';
import { describeAlert, tAlert } from './alertText';
import { BenchmarkScale, describeBenchmark, PotentialBadge, useBenchmark } from './Benchmark';
import { tContract } from './contractMessages';

export function AlertHeading({ alert, text }: { alert: AlertLine; text?: string }) {
  const description = describeAlert(alert);
  return (
    <Row align="flex-start">
      <IconTile icon={description.icon} tone="warning" />
      <Column gap="xs" fill>
        <Text variant="label">{description.title}</Text>
        <Text color="textMuted">{text ?? description.text}</Text>
      </Column>
    </Row>
  );
}

export function AlertCard({ alert }: { alert: AlertLine }) {
  const share = useShare();
  const { status, tenderId } = alert;
  const benchmark = useBenchmark(alert.kind === 'contract_renewal' ? alert.category : null);
  const isAbovePeers = benchmark && benchmark.ownCents > benchmark.upperQuartileCents;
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
      <AlertHeading alert={alert} text={isAbovePeers ? describeBenchmark(benchmark) : undefined} />
      {isAbovePeers && <BenchmarkScale benchmark={benchmark} />}
      {status !== 'open' && !tenderId && <Text>{`${tAlert(status)}: ${alert.note}`}</Text>}
      <Row gap="sm">
        <Column align="flex-start" fill>
          {isAbovePeers ? (
            <PotentialBadge benchmark={benchmark} />
          ) : (
            share && (
              <Badge
                tone="warning"
                label={tAlert('costPerUnit', { amount: share.formatPerUnit(alert.costCents) })}
              />
            )
          )}
        </Column>
        <Button
          compact
          variant="soft"
          label={action.label}
          onPress={() => router.push(action.path)}
        />
      </Row>
    </Card>
  );
}
