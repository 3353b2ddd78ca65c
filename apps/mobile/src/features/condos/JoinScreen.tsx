import { useGetInvite, useRequestMembership } from '@varanda/api';
import { Avatar, Button, Callout, ListGroup, ListRow, TextField } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice } from '@/components/form/fields';
import { buildUnitOptions, FormSelect } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { AppSheet, useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';
import { useServices } from '@/platform/services';
import { t } from './messages';
import { useEnterCondo } from './useEnterCondo';

const CODE_LENGTH = 8;

const JoinForm = z
  .object({ occupancy: z.enum(['owner', 'tenant', 'staff']), unitId: z.string() })
  .refine(({ occupancy, unitId }) => occupancy === 'staff' || unitId, {
    path: ['unitId'],
    error: tCommon('fieldRequired'),
  })
  .transform(({ occupancy, unitId }) => (occupancy === 'staff' ? {} : { occupancy, unitId }));

const OCCUPANCIES = [
  { value: 'owner', label: tCommon('occupancy_owner') },
  { value: 'tenant', label: tCommon('occupancy_tenant') },
  { value: 'staff', label: t('staff') },
];

/** Accepts a typed code, or the invite link that a QR code or a pasted message holds. */
function extractInviteCode(text: string): string {
  const code = /[?&]code=(\w+)/.exec(text)?.[1] ?? text;
  return code
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}

export function JoinScreen() {
  const { QrScanner } = useServices();
  const [code, setCode] = useState(
    extractInviteCode(useLocalSearchParams<{ code?: string }>().code ?? ''),
  );
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const scanner = useSheet();
  const enterCondo = useEnterCondo();
  const isCodeComplete = code.length === CODE_LENGTH;
  const query = useGetInvite(code, { query: { enabled: isCodeComplete, staleTime: 0 } });
  const isCodeUnknown = query.error?.status === 404;
  const invite = query.error ? undefined : query.data;
  const form = useAppForm(JoinForm, { occupancy: 'owner', unitId: '' });
  const isStaff = useWatch({ control: form.control, name: 'occupancy' }) === 'staff';
  const join = useRequestMembership({
    mutation: { onSuccess: ({ condoId }) => enterCondo(condoId) },
  });
  const submit = form.handleSubmit((values) =>
    join.mutate({ data: { inviteCode: code, ...values } }),
  );

  function changeCode(text: string) {
    scanner.onClose();
    setCode(extractInviteCode(text));
    form.setValue('unitId', '');
  }

  function fallBackToTyping() {
    scanner.onClose();
    setIsCameraRefused(true);
  }

  return (
    <Screen
      title={t('joinCondo')}
      isForm
      footer={
        <SubmitButton label={t('askToJoin')} mutation={join} disabled={!invite} onPress={submit} />
      }
    >
      <TextField
        label={t('inviteCode')}
        hint={t('inviteCodeHint')}
        error={isCodeUnknown ? getErrorText(query.error) : undefined}
        value={code}
        onChangeText={changeCode}
        large
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isCameraRefused && !invite && (
        <Callout tone="info" icon="camera" text={t('cameraRefused')} />
      )}
      {!invite && (
        <Button variant="secondary" icon="qr-code" label={t('scanQr')} onPress={scanner.open} />
      )}
      {isCodeComplete && !invite && !isCodeUnknown && (
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      )}
      {invite && (
        <>
          <ListGroup>
            <ListRow
              leading={<Avatar name={invite.name} size={48} />}
              title={invite.name}
              subtitle={`${invite.city}, ${invite.state} · ${tCommon('unitCount', { count: invite.units.length })}`}
            />
          </ListGroup>
          <FormChoice
            control={form.control}
            name="occupancy"
            label={t('yourLink')}
            options={OCCUPANCIES}
          />
          {!isStaff && (
            <FormSelect
              control={form.control}
              name="unitId"
              label={tCommon('unit')}
              searchLabel={tCommon('findUnit')}
              options={buildUnitOptions(invite.units)}
            />
          )}
        </>
      )}
      <AppSheet {...scanner} title={t('scanQr')}>
        <QrScanner onScan={changeCode} onUnavailable={fallBackToTyping} />
      </AppSheet>
    </Screen>
  );
}
