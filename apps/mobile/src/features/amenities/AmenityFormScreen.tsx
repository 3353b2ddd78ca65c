import {
  type AmenityDetail,
  AmenityKind,
  useCreateAmenity,
  useGetAmenity,
  useUpdateAmenity,
} from '@varanda/api';
import { CreateAmenityBody } from '@varanda/api/validation';
import { Callout, Column, ListGroup, Row } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormChoice, FormInteger, FormMoney, FormSwitch, FormText } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { formatDuration, KIND_TILES } from './display';
import { t } from './messages';
import { getOpenMinutes } from './schedule';

const AmenityFormSchema = CreateAmenityBody.refine(
  (values) => values.slotMinutes <= getOpenMinutes(values),
  { path: ['slotMinutes'], error: t('slotTooLong') },
);
const DEFAULT_VALUES = {
  kind: AmenityKind.other,
  openFrom: '10:00',
  openTo: '22:00',
  slotMinutes: 120,
  capacity: 1,
  advanceDaysMax: 30,
};
const KIND_OPTIONS = Object.values(AmenityKind).map((value) => ({
  value,
  label: t(`${value}_kind`),
  icon: KIND_TILES[value].icon,
}));
const CLOSE_ON_SUCCESS = {
  mutation: {
    onSuccess() {
      showSuccessToast(tCommon('saved'));
      goBack();
    },
  },
};

export function AmenityFormScreen({ amenity }: { amenity?: AmenityDetail }) {
  const condoId = useCondo().id;
  const create = useCreateAmenity(CLOSE_ON_SUCCESS);
  const update = useUpdateAmenity(CLOSE_ON_SUCCESS);
  const form = useAppForm(
    AmenityFormSchema,
    amenity ? { ...amenity, photoId: amenity.photo?.id ?? null } : DEFAULT_VALUES,
  );
  const { control } = form;
  const [openFrom, openTo, slotMinutes] = useWatch({
    control,
    name: ['openFrom', 'openTo', 'slotMinutes'],
  });
  const count = slotMinutes ? Math.floor(getOpenMinutes({ openFrom, openTo }) / slotMinutes) : 0;
  const optional = tCommon('optional');
  return (
    <FormScreen
      title={t(amenity ? 'editAmenity' : 'addAmenity')}
      form={form}
      mutation={amenity ? update : create}
      submitLabel={tCommon('save')}
      onSubmit={(data) =>
        amenity ? update.mutate({ amenityId: amenity.id, data }) : create.mutate({ condoId, data })
      }
    >
      {amenity && <Callout text={t('editHint')} />}
      <FormText control={control} name="name" label={t('name')} />
      <FormChoice control={control} name="kind" label={t('kind')} options={KIND_OPTIONS} />
      <FormText control={control} name="location" label={t('location')} hint={optional} />
      <FormAttachments
        control={control}
        name="photoId"
        label={t('photo')}
        maxCount={1}
        initialFiles={amenity?.photo ? [amenity.photo] : []}
      />
      <Row align="flex-start">
        <Column fill>
          <FormDate control={control} name="openFrom" mode="time" label={t('opens')} />
        </Column>
        <Column fill>
          <FormDate
            control={control}
            name="openTo"
            mode="time"
            label={t('closes')}
            hint={openTo <= openFrom ? t('nextDay') : undefined}
          />
        </Column>
      </Row>
      <FormInteger
        control={control}
        name="slotMinutes"
        label={t('slotMinutes')}
        hint={count ? t('slotCount', { count, length: formatDuration(slotMinutes) }) : undefined}
      />
      <FormInteger
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
      />
      <FormInteger control={control} name="advanceDaysMax" label={t('advanceDays')} />
      <FormMoney control={control} name="feeCents" label={t('fee')} hint={optional} />
      <ListGroup>
        <FormSwitch
          control={control}
          name="needsApproval"
          title={t('needsApproval')}
          subtitle={t('needsApprovalHint')}
        />
      </ListGroup>
      <FormText control={control} name="rules" label={t('rules')} hint={optional} multiline />
    </FormScreen>
  );
}

export function EditAmenityScreen() {
  const query = useGetAmenity(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('editAmenity')} query={query}>
      {(amenity) => <AmenityFormScreen amenity={amenity} />}
    </QueryScreen>
  );
}
