import type { ReactNode } from 'react';
import { getVisibleData, QueryBoundary, type QueryBoundaryProps } from './QueryBoundary';
import { Screen } from './Screen';

/** For a screen whose footer, actions or form need the data: `children` renders the whole screen. */
export function QueryScreen<Data>({
  title,
  children,
  ...boundary
}: QueryBoundaryProps<Data> & { title: string }): ReactNode {
  const data = getVisibleData(boundary.query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryBoundary {...boundary}>{() => null}</QueryBoundary>
    </Screen>
  );
}
