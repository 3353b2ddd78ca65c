import { type CondoDetail, TimeZone, useGetCondo, useUpdateCondo } from '@varanda/api';
import { UpdateCondoBody } from '@varanda/api/validation';
import { ListGroup, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { FormChoice } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tUnits } from '@/features/units/messages';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { CondoFields } from './CondoFields';
import { t } from './messages';

const TIME_ZONES = Object.values(TimeZone).map((value) => ({ value, label: t(value) }));

function SettingsForm({ condo }: { condo: CondoDetail }) {
  const form = useAppForm(UpdateCondoBody, condo);
  const update = useUpdateCondo({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={t('settings')}
      form={form}
      mutation={update}
      submitLabel={tCommon('save')}
      onSubmit={(data) => update.mutate({ condoId: condo.id, data })}
    >
      <CondoFields control={form.control} />
      <FormChoice
        control={form.control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        options={TIME_ZONES}
      />
      <ListGroup>
        <ListRow
          icon="pie-chart"
          title={tUnits('title')}
          subtitle={tCommon('unitCount', { count: condo.unitCount })}
          onPress={() => router.push('/units/edit')}
        />
        <ListRow
          icon="home"
          tone="info"
          title={t('addMyUnit')}
          onPress={() => router.push(`/join?code=${condo.inviteCode}`)}
        />
      </ListGroup>
    </FormScreen>
  );
}

export function CondoSettingsScreen() {
  const query = useGetCondo(useCondo().id);
  return (
    <QueryScreen title={t('settings')} query={query}>
      {(condo) => <SettingsForm condo={condo} />}
    </QueryScreen>
  );
}
