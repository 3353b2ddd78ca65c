import { useCreateAmenityBlock } from '@varanda/api';
import { CreateAmenityBlockBody } from '@varanda/api/validation';
import { Column, Row } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { buildTimestamp } from '@/i18n/timeZones';
import { useCondo } from '@/session/AccountProvider';
import { BookingImpact } from './BookingImpact';
import { t } from './messages';
import { getToday, shiftDate } from './schedule';

const BlockForm = CreateAmenityBlockBody.pick({ reason: true })
  .extend({
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
  })
  .refine((values) => values.startDate + values.startTime < values.endDate + values.endTime, {
    path: ['endDate'],
    error: t('endBeforeStart'),
  });

export function NewBlockScreen() {
  const amenityId = useLocalSearchParams<{ id: string }>().id;
  const { timeZone } = useCondo();
  const tomorrow = shiftDate(getToday(timeZone), 1);
  const form = useAppForm(BlockForm, {
    startDate: tomorrow,
    startTime: '08:00',
    endDate: tomorrow,
    endTime: '18:00',
  });
  const { control } = form;
  const [startDate, startTime, endDate, endTime] = useWatch({
    control,
    name: ['startDate', 'startTime', 'endDate', 'endTime'],
  });
  const period = {
    start: buildTimestamp(startDate, startTime, timeZone),
    end: buildTimestamp(endDate, endTime, timeZone),
  };
  const create = useCreateAmenityBlock({
    mutation: {
      onSuccess() {
        showSuccessToast(t('blockAdded'));
        goBack();
      },
    },
  });
  return (
    <FormScreen
      title={t('addBlock')}
      form={form}
      mutation={create}
      submitLabel={t('addBlock')}
      onSubmit={({ reason }) => create.mutate({ amenityId, data: { ...period, reason } })}
    >
      <FormText
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('blockReasonExample')}
        hint={t('blockReasonHint')}
      />
      {(['start', 'end'] as const).map((bound) => (
        <Row key={bound} align="flex-start" stack>
          <Column fill>
            <FormDate control={control} name={`${bound}Date`} label={t(`${bound}Date`)} />
          </Column>
          <Column style={styles.time}>
            <FormDate
              control={control}
              name={`${bound}Time`}
              mode="time"
              label={t(`${bound}Time`)}
            />
          </Column>
        </Row>
      ))}
      {period.start < period.end && <BookingImpact amenityId={amenityId} period={period} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 112 } });
