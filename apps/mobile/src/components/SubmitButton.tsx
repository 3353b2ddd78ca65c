import { useIsMutating } from '@tanstack/react-query';
import { ApiError } from '@varanda/api';
import { Button, type ButtonProps, Column, Row, Text } from '@varanda/ui';
import type { ReactNode } from 'react';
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

interface SubmitButtonProps extends ButtonProps {
  mutation: MutationState;
  /** A control beside the button, such as a stepper. The error and the offline note span both. */
  leading?: ReactNode;
}

/** The button of a write: busy while it runs, disabled offline, and Retry after a failure. */
export function SubmitButton({ mutation, leading, ...button }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const control = (
    <Button
      {...button}
      fill={Boolean(leading)}
      label={isTransient(mutation.error) ? tCommon('retry') : button.label}
      isBusy={mutation.isPending}
      disabled={button.disabled || isUploading || !isOnline}
    />
  );
  return (
    <Column gap="sm" fill={button.fill}>
      <InlineError error={mutation.error} />
      {leading ? (
        <Row gap="sm" stack>
          {leading}
          {control}
        </Row>
      ) : (
        control
      )}
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {tCommon('offlineWrite')}
        </Text>
      )}
    </Column>
  );
}
