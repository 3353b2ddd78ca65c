import { Occupancy, type UnitAccount, useMoveOut } from '@varanda/api';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShareFile } from '@/components/files/transfers';
import { ActionMenu, ConfirmSheet, type SheetAction } from '@/components/sheets';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function UnitMenu({ unit }: { unit: UnitAccount }) {
  const { isManager } = useCondo();
  const shareFile = useShareFile();
  const [leaving, setLeaving] = useState<Occupancy | null>(null);
  const moveOut = useMoveOut({ mutation: { onSuccess: () => setLeaving(null) } });

  const listNames = (occupancy: Occupancy) =>
    unit.occupants
      .filter((occupant) => occupant.occupancy === occupancy)
      .map(({ person }) => person.name);
  const shareDocument = (name: 'statement' | 'certificate', extension: string) => () =>
    shareFile.mutate({
      path: `/units/${unit.id}/${name}.${extension}`,
      fileName: `${t(name)} ${unit.label}.${extension}`,
    });
  const moveOutActions = Object.values(Occupancy)
    .filter((occupancy) => listNames(occupancy).length > 0)
    .map(
      (occupancy): SheetAction => ({
        label: t(`moveOut_${occupancy}`),
        icon: 'exit',
        isDestructive: true,
        onPress: () => setLeaving(occupancy),
      }),
    );

  return (
    <>
      <ActionMenu
        title={t('unitTitle', { label: unit.label })}
        actions={[
          {
            label: t('statementPdf'),
            icon: 'document-text',
            onPress: shareDocument('statement', 'pdf'),
          },
          { label: t('statementCsv'), icon: 'grid', onPress: shareDocument('statement', 'csv') },
          unit.isCertificateAvailable && {
            label: t('certificate'),
            icon: 'ribbon',
            onPress: shareDocument('certificate', 'pdf'),
          },
          isManager && {
            label: t('chargeUnit'),
            icon: 'receipt',
            onPress: () => router.push(`/charges/new?unitId=${unit.id}`),
          },
          ...moveOutActions,
        ]}
      />
      {leaving && (
        <ConfirmSheet
          isOpen
          onClose={() => setLeaving(null)}
          title={t(`moveOut_${leaving}`)}
          text={t('moveOutText', { names: listNames(leaving).join(', ') })}
          confirmLabel={t('confirmMoveOut')}
          isDestructive
          mutation={moveOut}
          onConfirm={() => moveOut.mutate({ unitId: unit.id, data: { occupancy: leaving } })}
        />
      )}
    </>
  );
}
