import {
  type ProviderCategory,
  type ProviderProfile,
  useGetOwnProvider,
  useSaveOwnProvider,
} from '@varanda/api';
import { SaveOwnProviderBody } from '@varanda/api/validation';
import { Callout, Chip, Field, Row } from '@varanda/ui';
import type { ReactNode } from 'react';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText, useField } from '@/components/form/fields';
import { toggleValue } from '@/components/form/toggleValue';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { CitiesField } from './CitiesField';
import { CATEGORY_OPTIONS } from './display';
import { t } from './messages';

interface ProviderFormProps {
  /** Null during set-up, when the form is the provider's first screen. */
  profile: ProviderProfile | null;
  onSaved?: () => void;
  children?: ReactNode;
}

export function ProviderForm({ profile, onSaved, children }: ProviderFormProps) {
  const form = useAppForm(SaveOwnProviderBody, {
    categories: profile?.categories ?? [],
    description: profile?.description ?? '',
    servesCities: profile?.servesCities ?? [{ name: '' }],
    photoIds: profile?.photos.map(({ id }) => id) ?? [],
  });
  const { control } = form;
  const categories = useField({ control, name: 'categories' });
  const selected = categories.value as ProviderCategory[];
  const save = useSaveOwnProvider({ mutation: { onSuccess: onSaved } });
  return (
    <FormScreen
      title={t('setupTitle')}
      isTab={!onSaved}
      form={form}
      mutation={save}
      submitLabel={profile ? tCommon('save') : t('publish')}
      onSubmit={(data) => save.mutate({ data })}
    >
      {!profile && <Callout tone="info" icon="location" text={t('setupText')} />}
      <Field label={t('categories')} error={categories.error && t('chooseCategory')}>
        <Row gap="sm" wrap>
          {CATEGORY_OPTIONS.map(({ value, ...option }) => (
            <Chip
              key={value}
              {...option}
              isSelected={selected.includes(value)}
              isMultiple
              onPress={() => categories.onChange(toggleValue(selected, value))}
            />
          ))}
        </Row>
      </Field>
      <FormText
        control={control}
        name="description"
        label={t('description')}
        placeholder={t('descriptionHint')}
        multiline
      />
      <CitiesField form={form} />
      <FormAttachments
        control={control}
        name="photoIds"
        label={t('workPhotos')}
        hint={tCommon('optional')}
        initialFiles={profile?.photos}
      />
      {children}
    </FormScreen>
  );
}

export function EditProviderScreen() {
  const query = useGetOwnProvider();
  return (
    <QueryScreen title={t('setupTitle')} query={query}>
      {({ profile }) => <ProviderForm profile={profile} onSaved={goBack} />}
    </QueryScreen>
  );
}
