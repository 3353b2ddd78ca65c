import { useIsMutating } from '@tanstack/react-query';
import { ApiError } from '@varanda/api';
import { Button, type ButtonProps, Column, Text } from '@varanda/ui';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { InlineError } from './errors';
import { UPLOAD_MUTATION_KEY } from './files/transfers';

export interface MutationState {
  isPending: boolean;
  error: Error | null;
}

function isTransient(error: Error | null): boolean {
  return error instanceof ApiError && (error.status ?? 500) >= 500;
}

/** The button of a write: busy while it runs, disabled offline, and Retry after a failure. */
export function SubmitButton({ mutation, ...button }: ButtonProps & { mutation: MutationState }) {
  const isOnline = useIsOnline();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  return (
    <Column gap="sm" fill={button.fill}>
      <InlineError error={mutation.error} />
      <Button
        {...button}
        fill={false}
        label={isTransient(mutation.error) ? tCommon('retry') : button.label}
        isBusy={mutation.isPending}
        disabled={button.disabled || isUploading || !isOnline}
      />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {tCommon('offlineWrite')}
        </Text>
      )}
    </Column>
  );
}
