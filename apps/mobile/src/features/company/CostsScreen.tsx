import {
  type CondoCost,
  type ExpenseCategory,
  type PortfolioCosts,
  useComparePortfolioCosts,
} from '@varanda/api';
import {
  Amount,
  Card,
  ChipGroup,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  spacing,
  Text,
} from '@varanda/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { VirtualList } from '@/components/PagedList';
import { getVisibleData, QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { getCategoryLabel } from '@/features/spending/categories';
import { formatMoney, formatPercent } from '@/i18n/format';
import { t } from './messages';
import type { CompanyProps } from './requireCompany';

/** A condo this far above the median is highlighted. */
const OUTLIER_RATIO = 0.1;

function describeDeviation(ratio: number): string {
  if (Math.abs(ratio) < 0.005) return t('atMedian');
  return t(ratio > 0 ? 'aboveMedian' : 'belowMedian', { percent: formatPercent(Math.abs(ratio)) });
}

function CostRow({ condo, costs }: { condo: CondoCost; costs: PortfolioCosts }) {
  const deviation = (condo.costCents - costs.medianCents) / (costs.medianCents || 1);
  const isOutlier = deviation >= OUTLIER_RATIO;
  const maxCents = costs.condos[0]?.costCents ?? 0;
  return (
    <Column gap="xs" style={styles.row}>
      <Row stack>
        <Text variant="label" fill>
          {condo.name}
        </Text>
        <Text variant="label" numeric>
          {formatMoney(condo.costCents)}
        </Text>
      </Row>
      <ProgressBar ratio={condo.costCents / maxCents} color={isOutlier ? 'chart3' : 'chart1'} />
      <Text variant="caption" color={isOutlier ? 'warning' : 'textMuted'}>
        {describeDeviation(deviation)}
      </Text>
    </Column>
  );
}

export function CostsScreen({ company }: CompanyProps) {
  const query = useComparePortfolioCosts(company.id);
  const [category, setCategory] = useState<ExpenseCategory | null>(null);
  const comparisons = getVisibleData(query)?.items ?? [];
  const costs = comparisons.find((item) => item.category === category) ?? comparisons[0];
  const options = comparisons.map(({ category: value }) => ({
    value,
    label: value ? getCategoryLabel(value) : t('allCosts'),
  }));
  return (
    <ScreenFrame title={t('compareCosts')} isWide>
      <VirtualList
        items={costs?.condos ?? []}
        getKey={({ condoId }) => condoId}
        renderItem={(condo) => costs && <CostRow condo={condo} costs={costs} />}
        header={
          costs && (
            <>
              <Card variant="summary" gap="none">
                <Text variant="caption" color="onSummaryMuted">
                  {t('medianCost')}
                </Text>
                <Amount value={formatMoney(costs.medianCents)} color="onSummary" />
                <Text variant="caption" color="onSummaryMuted">
                  {t('costBasis', { condos: t('condoCount', { count: costs.condos.length }) })}
                </Text>
              </Card>
              <ChipGroup options={options} value={costs.category} onChange={setCategory} />
            </>
          )
        }
        placeholder={
          <QueryBoundary query={query}>
            {() => <EmptyState icon="stats-chart" title={t('noCosts')} text={t('noCostsText')} />}
          </QueryBoundary>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
