import { type GroupPurchaseDetail, useGetGroupPurchase } from '@varanda/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '@/components/QueryScreen';

interface PurchaseRouteProps {
  title: string;
  children: (purchase: GroupPurchaseDetail) => ReactNode;
}

/** Loads the purchase named by the route's `id`. */
export function PurchaseRoute({ title, children }: PurchaseRouteProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetGroupPurchase(id, { query: { staleTime: 0 } });
  return (
    <QueryScreen title={title} query={query} skeleton="summary">
      {children}
    </QueryScreen>
  );
}
