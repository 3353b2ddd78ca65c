import { TabFrame } from '@/components/TabScreen';
import { MyCharges } from '@/features/billing/MyCharges';
import { tTabs } from '@/session/HomeTabs';

export function FinanceScreen() {
  return (
    <TabFrame title={tTabs('finance')}>
      <MyCharges header={null} />
    </TabFrame>
  );
}
