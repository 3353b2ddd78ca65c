import {
  http,
  useListBookings,
  useListMyWaitingPackages,
  useListUrgentNotices,
} from '@varanda/api';
import { useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '@/data/connectivity';
import { useServices } from '@/platform/services';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';
import { buildEmptySnapshot, MAX_BOOKING_COUNT } from './snapshot';
import { usePairing } from './usePairing';
import { type WatchContent, WatchSynchronizer } from './WatchSynchronizer';

/** Loads the selected condo's data, but only on a phone whose watch has the app. */
function useWatchContent(isPaired: boolean): WatchContent {
  const selectedCondo = useAccount().condo;
  const condo = selectedCondo?.isPending ? undefined : selectedCondo;
  const condoId = condo?.id ?? '';
  const options = { query: { enabled: isPaired && condo !== undefined } };
  const noticeQuery = useListUrgentNotices(condoId, options);
  const bookingQuery = useListBookings(condoId, { limit: MAX_BOOKING_COUNT }, options);
  const packageQuery = useListMyWaitingPackages(condoId, options);
  const notices = noticeQuery.data?.items;
  const bookings = bookingQuery.data?.items;
  const packages = packageQuery.data?.items;
  const fetchedAtMs = Math.min(
    ...[noticeQuery, bookingQuery, packageQuery].map(({ dataUpdatedAt }) => dataUpdatedAt),
  );

  return useMemo(() => {
    if (!condo) return 'no_condo';
    if (!notices || !bookings || !packages) return 'loading';
    return { condo, fetchedAtMs, notices, bookings, packages };
  }, [condo, fetchedAtMs, notices, bookings, packages]);
}

/** Keeps the watch current for as long as the user is signed in, and clears it at sign-out. */
export function useWatchSync(): void {
  const { watch } = useServices();
  const userId = useAccount().profile.id;
  const isOnline = useIsOnline();
  const { data: pairing, refetch: refetchPairing } = usePairing();
  const content = useWatchContent(pairing === 'ready');
  const [synchronizer, setSynchronizer] = useState<WatchSynchronizer>();

  useEffect(() => {
    if (!watch) return;
    const instance = new WatchSynchronizer(watch, userId);
    setSynchronizer(instance);
    const unsubscribe = watch.subscribeToChanges(() => {
      void refetchPairing();
      void instance.synchronize();
    });
    return () => {
      unsubscribe();
      instance.stop();
      // Android also unmounts the app when it destroys the activity; the watch then keeps its data.
      const isSignedOut = !http.defaults.headers.common.Authorization;
      // This fails only on a phone without watch services, which has published nothing.
      if (isSignedOut) watch.publishSnapshot(buildEmptySnapshot(t('signedOut'))).catch(() => {});
    };
  }, [watch, userId, refetchPairing]);

  useEffect(() => {
    if (pairing === 'ready') void synchronizer?.synchronize(content);
  }, [synchronizer, content, pairing]);

  // Queued pickups are sent even if the watch has since been unpaired.
  useEffect(() => {
    if (isOnline) void synchronizer?.synchronize();
  }, [synchronizer, isOnline]);
}
