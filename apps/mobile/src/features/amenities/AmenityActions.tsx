import { type AmenityDetail, useArchiveAmenity } from '@varanda/api';
import { Card, DetailRow, IconButton } from '@varanda/ui';
import { router } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { ActionMenu, AppSheet, ConfirmSheet, useSheet } from '@/components/sheets';
import { useCondo } from '@/session/AccountProvider';
import { BookingImpact } from './BookingImpact';
import { formatDuration, formatFee, formatOpeningHours } from './display';
import { t } from './messages';

function AboutButton({ amenity }: { amenity: AmenityDetail }) {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="information-circle-outline" label={t('about')} onPress={sheet.open} />
      <AppSheet {...sheet} title={amenity.name}>
        {amenity.photo && <PhotoGrid photos={[amenity.photo]} />}
        <Card>
          <DetailRow label={t('openingHours')} value={formatOpeningHours(amenity)} />
          <DetailRow label={t('slotLength')} value={formatDuration(amenity.slotMinutes)} />
          <DetailRow label={t('capacity')} value={String(amenity.capacity)} />
          <DetailRow label={t('advanceDays')} value={String(amenity.advanceDaysMax)} />
          <DetailRow label={t('fee')} value={formatFee(amenity.feeCents)} />
        </Card>
      </AppSheet>
    </>
  );
}

function ManagerMenu({ amenity }: { amenity: AmenityDetail }) {
  const sheet = useSheet();
  const archive = useArchiveAmenity({ mutation: { onSuccess: sheet.onClose } });
  const path = `/amenities/${amenity.id}` as const;
  return (
    <>
      <ActionMenu
        title={amenity.name}
        actions={[
          { label: t('editAmenity'), icon: 'create', onPress: () => router.push(`${path}/edit`) },
          { label: t('blocks'), icon: 'construct', onPress: () => router.push(`${path}/blocks`) },
          { label: t('archive'), icon: 'archive', isDestructive: true, onPress: sheet.open },
        ]}
      />
      <ConfirmSheet
        {...sheet}
        title={t('archive')}
        text={t('archiveText')}
        confirmLabel={t('archive')}
        isDestructive
        mutation={archive}
        onConfirm={() => archive.mutate({ amenityId: amenity.id })}
      >
        <BookingImpact amenityId={amenity.id} />
      </ConfirmSheet>
    </>
  );
}

export function AmenityActions({ amenity }: { amenity: AmenityDetail }) {
  return useCondo().isManager ? (
    <ManagerMenu amenity={amenity} />
  ) : (
    <AboutButton amenity={amenity} />
  );
}
