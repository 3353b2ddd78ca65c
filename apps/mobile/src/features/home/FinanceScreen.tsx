import { SegmentedControl } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { ScreenFrame } from '@/components/Screen';
import { useTabHeader } from '@/components/TabScreen';
import { MyCharges } from '@/features/billing/MyCharges';
import { SavingsSegment } from '@/features/savings/SavingsSegment';
import { SpendingSegment } from '@/features/spending/SpendingSegment';
import { tTabs } from '@/session/HomeTabs';
import { t } from './messages';

const SEGMENTS = [
  { value: 'charges', label: t('myCharges') },
  { value: 'spending', label: t('spending') },
  { value: 'savings', label: t('savings') },
];

export function FinanceScreen() {
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find(({ value }) => value === params.segment)?.value ?? 'charges';
  const frame = useTabHeader(tTabs('finance'));
  const header = (
    <SegmentedControl
      options={SEGMENTS}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
    />
  );
  if (segment === 'spending') return <SpendingSegment frame={frame} header={header} />;
  if (segment === 'savings') return <SavingsSegment frame={frame} header={header} />;
  return (
    <ScreenFrame {...frame}>
      <MyCharges header={header} />
    </ScreenFrame>
  );
}
