import { Button } from '@varanda/ui';
import { useIsOnline } from '@/data/connectivity';
import { InlineError } from './errors';
import { type MutationState, SubmitButton } from './SubmitButton';

interface Decision {
  label: string;
  /** Omitted if `onPress` opens a sheet, which then shows the state of the write. */
  mutation?: MutationState;
  onPress: () => void;
}

/** The two answers to a request, side by side at the foot of its card. */
export function DecisionButtons({ decline, accept }: { decline: Decision; accept: Decision }) {
  const isOnline = useIsOnline();
  const isAccepting = Boolean(accept.mutation?.isPending);
  const isDeclining = Boolean(decline.mutation?.isPending);
  return (
    <>
      <InlineError error={decline.mutation?.error ?? null} />
      <SubmitButton
        compact
        label={accept.label}
        mutation={{ isPending: isAccepting, error: accept.mutation?.error ?? null }}
        disabled={isDeclining}
        onPress={accept.onPress}
        leading={
          <Button
            fill
            compact
            variant="secondary"
            label={decline.label}
            isBusy={isDeclining}
            disabled={isAccepting || !isOnline}
            onPress={decline.onPress}
          />
        }
      />
    </>
  );
}
