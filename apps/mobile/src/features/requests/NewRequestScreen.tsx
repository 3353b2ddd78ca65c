import { RequestCategory, useFileRequest, useListRequests } from '@varanda/api';
import { FileRequestBody } from '@varanda/api/validation';
import { Field, ListGroup, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormChoice, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { AreaField } from './AreaField';
import { CATEGORY_TILES } from './display';
import { t } from './messages';
import { PinField } from './PinField';

const SIMILAR_REQUEST_COUNT = 3;
const CATEGORY_OPTIONS = Object.values(RequestCategory).map((value) => ({
  value,
  label: t(`${value}_category`),
  icon: CATEGORY_TILES[value].icon,
}));

function SimilarRequests({ category }: { category: RequestCategory }) {
  const parameters = { similarTo: category, limit: SIMILAR_REQUEST_COUNT };
  const requests = useListRequests(useCondo().id, parameters).data?.items;
  if (!requests?.length) return null;
  return (
    <Field label={t('similar')} hint={t('similarHint')}>
      <ListGroup>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            {...CATEGORY_TILES[category]}
            title={request.location}
            subtitle={request.excerpt}
            onPress={() => router.push(`/requests/${request.id}`)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}

export function NewRequestScreen() {
  const condoId = useCondo().id;
  const form = useAppForm(FileRequestBody, { unitId: null, pin: null, photoIds: [] });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const unitId = useController({ control, name: 'unitId' }).field;
  const pin = useController({ control, name: 'pin' }).field;
  const fileRequest = useFileRequest({
    mutation: {
      onSuccess({ id }) {
        showSuccessToast(t('sent'));
        router.replace(`/requests/${id}`);
      },
    },
  });
  return (
    <FormScreen
      title={t('newRequest')}
      form={form}
      mutation={fileRequest}
      submitLabel={t('send')}
      onSubmit={(data) => fileRequest.mutate({ condoId, data })}
    >
      <AreaField unitId={unitId.value ?? null} onChange={unitId.onChange} />
      <FormChoice
        control={control}
        name="category"
        label={t('category')}
        options={CATEGORY_OPTIONS}
      />
      {category && !unitId.value && <SimilarRequests category={category} />}
      <FormText
        control={control}
        name="location"
        label={t('location')}
        placeholder={t('locationExample')}
      />
      <FormText
        control={control}
        name="text"
        label={t('description')}
        placeholder={t('descriptionHint')}
        multiline
      />
      <FormAttachments
        control={control}
        name="photoIds"
        label={t('photos')}
        hint={tCommon('optional')}
      />
      <PinField value={pin.value ?? null} onChange={pin.onChange} />
    </FormScreen>
  );
}
