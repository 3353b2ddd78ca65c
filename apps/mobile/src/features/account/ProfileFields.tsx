import { type AccountRole, type Photo, useUpdateProfile } from '@varanda/api';
import { UpdateProfileBody } from '@varanda/api/validation';
import { Button, Column, Field, type IconName, ListGroup, ListRow, type Tone } from '@varanda/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAttachmentUpload } from '@/components/files/transfers';
import { FormText, useField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ActionSheet, useSheet } from '@/components/sheets';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { t } from './messages';

const ROLES: { role: AccountRole; icon: IconName; tone: Tone }[] = [
  { role: 'resident', icon: 'home', tone: 'primary' },
  { role: 'manager', icon: 'key', tone: 'warning' },
  { role: 'company', icon: 'business', tone: 'info' },
  { role: 'provider', icon: 'hammer', tone: 'success' },
];

const ProfileForm = UpdateProfileBody.extend({ name: z.string().min(1).max(120) });

export function useProfileForm() {
  const { profile } = useAccount();
  const form = useAppForm(ProfileForm, {
    name: profile.name,
    roleDefault: profile.roleDefault ?? 'resident',
    photoId: profile.photo?.id ?? null,
  });
  return { form, mutation: useUpdateProfile() };
}

export function ProfileFields({ form }: Pick<ReturnType<typeof useProfileForm>, 'form'>) {
  const { control } = form;
  const [photo, setPhoto] = useState(useAccount().profile.photo);
  const name = useWatch({ control, name: 'name' });
  const roleField = useField({ control, name: 'roleDefault' });
  const isOnline = useIsOnline();
  const photoSheet = useSheet();

  function changePhoto(value: Photo | null) {
    setPhoto(value);
    form.setValue('photoId', value?.id ?? null, { shouldDirty: true });
  }
  const { upload, progress } = useAttachmentUpload(changePhoto);
  const photoLabel = t(photo ? 'changePhoto' : 'addPhoto');

  return (
    <>
      <Column gap="xs" align="center">
        <PersonAvatar person={{ name, photo }} size={88} />
        <Button
          variant="plain"
          compact
          icon="camera"
          label={photoLabel}
          isBusy={progress !== null}
          disabled={!isOnline}
          onPress={photoSheet.open}
        />
      </Column>
      <FormText
        control={control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="name"
      />
      <Field label={t('role')}>
        <ListGroup>
          {ROLES.map(({ role, ...tile }) => (
            <ListRow
              key={role}
              {...tile}
              title={t(role)}
              subtitle={t(`${role}Text`)}
              isChecked={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </ListGroup>
      </Field>
      <ActionSheet
        {...photoSheet}
        title={photoLabel}
        actions={[
          {
            label: tCommon('camera'),
            icon: 'camera',
            onPress: () => upload({ source: 'camera', limit: 1 }),
          },
          {
            label: tCommon('gallery'),
            icon: 'images',
            onPress: () => upload({ source: 'gallery', limit: 1 }),
          },
          photo && {
            label: t('removePhoto'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => changePhoto(null),
          },
        ]}
      />
    </>
  );
}
