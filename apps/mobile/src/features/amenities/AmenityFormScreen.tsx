import {
  type AmenityDetail,
  AmenityKind,
  useCreateAmenity,
  useGetAmenity,
  useUpdateAmenity,
} from '@varanda/api';
import { CreateAmenityBody } from '@varanda/api/validation';
import { Callout, ChipGroup, Column, ListGroup, Row, Section } from '@varanda/ui';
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
const COMMON_SLOT_MINUTES = [30, 60, 120, 180, 240, 360];
const CLOSE_ON_SUCCESS = {
  mutation: {
    onSuccess() {
      showSuccessToast(tCommon('saved'));
      goBack();
    },
  },
};

function buildSlotOptions(openMinutes: number) {
  return [
    ...COMMON_SLOT_MINUTES.filter((value) => value < openMinutes).map((value) => ({
      value,
      label: formatDuration(value),
    })),
    { value: openMinutes, label: t('wholeDay') },
  ];
}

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
  const openMinutes = getOpenMinutes({ openFrom, openTo });
  const count = slotMinutes ? Math.floor(openMinutes / slotMinutes) : 0;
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
      <FormText control={control} name="name" label={t('name')} placeholder={t('nameExample')} />
      <FormChoice control={control} name="kind" label={t('kind')} options={KIND_OPTIONS} />
      <FormText
        control={control}
        name="location"
        label={t('location')}
        placeholder={t('locationExample')}
        hint={optional}
      />
      <FormAttachments
        control={control}
        name="photoId"
        label={t('photo')}
        hint={optional}
        maxCount={1}
        initialFiles={amenity?.photo ? [amenity.photo] : []}
      />
      <Section title={t('schedule')} />
      <Row align="flex-start" stack>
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
      <Column gap="sm">
        <FormInteger
          control={control}
          name="slotMinutes"
          label={t('slotMinutes')}
          hint={count ? t('slotCount', { count, length: formatDuration(slotMinutes) }) : undefined}
        />
        <ChipGroup
          wrap
          options={buildSlotOptions(openMinutes)}
          value={slotMinutes}
          onChange={(minutes) =>
            form.setValue('slotMinutes', minutes, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
      <FormInteger
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
      />
      <FormInteger control={control} name="advanceDaysMax" label={t('advanceDays')} />
      <Section title={t('terms')} />
      <FormMoney control={control} name="feeCents" label={t('fee')} hint={optional} />
      <ListGroup>
        <FormSwitch
          control={control}
          name="needsApproval"
          title={t('needsApproval')}
          subtitle={t('needsApprovalHint')}
        />
      </ListGroup>
      <FormText
        control={control}
        name="rules"
        label={t('rules')}
        placeholder={t('rulesExample')}
        hint={optional}
        multiline
      />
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
