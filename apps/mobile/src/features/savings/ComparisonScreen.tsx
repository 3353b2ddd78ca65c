import { type CostBenchmark, useGetCostComparison, useSetComparisonConsent } from '@varanda/api';
import { Card, Column, EmptyState, IconTile, ListGroup, Row, SwitchRow, Text } from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/data/connectivity';
import { getCategoryLabel, getCategoryTile } from '@/features/spending/categories';
import { useCondo } from '@/session/AccountProvider';
import { BenchmarkScale, describeBenchmark, PotentialBadge } from './Benchmark';
import { t } from './messages';

export function BenchmarkCard({ benchmark }: { benchmark: CostBenchmark }) {
  const { category } = benchmark;
  return (
    <Card>
      <Row align="flex-start">
        <IconTile
          {...(category ? getCategoryTile(category) : { icon: 'business', tone: 'success' })}
        />
        <Column gap="xs" align="flex-start" fill>
          <Text variant="label">{category ? getCategoryLabel(category) : t('allCosts')}</Text>
          <Text color="textMuted">{describeBenchmark(benchmark)}</Text>
          <PotentialBadge benchmark={benchmark} />
        </Column>
      </Row>
      <BenchmarkScale benchmark={benchmark} />
    </Card>
  );
}

export function ComparisonScreen() {
  const condo = useCondo();
  const isOnline = useIsOnline();
  const query = useGetCostComparison(condo.id);
  const consent = useSetComparisonConsent();
  return (
    <Screen title={t('comparison')}>
      <QueryBoundary query={query} skeleton="cards">
        {({ status, benchmarks }) => (
          <>
            {status === 'ready' ? (
              <Text variant="caption" color="textMuted">
                {t('comparisonMethod')}
              </Text>
            ) : (
              <EmptyState
                icon="business"
                tone="neutral"
                title={t(status)}
                text={t(`${status}Text`)}
              />
            )}
            {benchmarks.map((benchmark) => (
              <BenchmarkCard key={benchmark.category ?? 'total'} benchmark={benchmark} />
            ))}
            {condo.isManager && (
              <ListGroup>
                <SwitchRow
                  title={t('optIn')}
                  subtitle={t('optInText')}
                  value={status !== 'opted_out'}
                  disabled={consent.isPending || !isOnline}
                  onChange={(isOptedIn) =>
                    consent.mutate({ condoId: condo.id, data: { isOptedIn } })
                  }
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
