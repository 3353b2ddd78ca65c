import { EmptyState } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, useEffect } from 'react';
import { Screen } from '@/components/Screen';
import { AwaitingApprovalScreen } from '@/features/condos/AwaitingApprovalScreen';
import { t } from '@/features/condos/messages';
import { NoCondoPrompt } from '@/features/condos/NoCondoPrompt';
import { useAccount } from './AccountProvider';

interface Requirement {
  role?: 'isManager' | 'isFrontDesk';
  /** Marks a tab, and titles it while the account has no condo. */
  tabTitle?: string;
}

/**
 * Renders `Content` only for an active member of the selected condo, and remounts it when the
 * selection changes. A `condoId` search parameter, as in a shared link, selects that condo.
 */
export function requireCondo(Content: ComponentType, { role, tabTitle }: Requirement = {}) {
  return function CondoRoute() {
    const { condo, condos, selectCondo } = useAccount();
    const { condoId } = useLocalSearchParams<{ condoId?: string }>();
    const linkedId = condos.find(({ id }) => id === condoId)?.id;

    useEffect(() => {
      if (!linkedId) return;
      selectCondo(linkedId);
      router.setParams({ condoId: undefined });
    }, [linkedId, selectCondo]);

    if (linkedId && linkedId !== condo?.id) return null;
    if (!condo) {
      return (
        <Screen title={tabTitle ?? ''} isTab={Boolean(tabTitle)}>
          <NoCondoPrompt />
        </Screen>
      );
    }
    if (condo.isPending) return <AwaitingApprovalScreen />;
    if (role && !condo[role]) {
      return (
        <Screen title="">
          <EmptyState icon="lock-closed" tone="neutral" title={t('managersOnly')} />
        </Screen>
      );
    }
    return <Content key={condo.id} />;
  };
}
