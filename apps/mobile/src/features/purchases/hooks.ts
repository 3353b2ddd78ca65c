import type { CampaignEvent } from '@varanda/api';
import { useEffect, useState } from 'react';
import { queryClient } from '@/data/queryClient';
import { useSocketEvent } from '@/data/socket';

const CLOCK_INTERVAL_MS = 15_000;
const CAMPAIGN_PATH = /\/(group|joint)-purchases/;

/** The current time, refreshed often enough for a countdown in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function isAffected(keyPart: unknown, campaignId: string): boolean {
  if (typeof keyPart !== 'string' || !CAMPAIGN_PATH.test(keyPart)) return false;
  return keyPart.endsWith('-purchases') || keyPart.includes(campaignId);
}

/** Refetches the campaign lists, and the queries of the campaign that the server reports changed. */
export function useLiveCampaigns(): void {
  useSocketEvent<CampaignEvent>('campaign', ({ id }) => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.some((part) => isAffected(part, id)),
    });
  });
}
