import { useGetCostComparison, useSetComparisonConsent } from '@varanda/api';
import { Callout, EmptyState, ListGroup, SwitchRow } from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/data/connectivity';
import { useCondo } from '@/session/AccountProvider';
import { BenchmarkCard } from './Benchmark';
import { t } from './messages';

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
              <Callout title={t('comparisonTitle')} text={t('comparisonMethod')} />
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
