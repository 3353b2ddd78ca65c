import { type UnitDetail, useListUnits, useReplaceUnits } from '@varanda/api';
import { Text } from '@varanda/ui';
import { useState } from 'react';
import { DiscardGuard } from '@/components/form/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { tUnits as t } from './messages';
import { UnitEditor } from './UnitEditor';
import { useUnitDrafts } from './useUnitDrafts';

function UnitsForm({ units }: { units: UnitDetail[] }) {
  const condoId = useCondo().id;
  const [initialUnits] = useState(units);
  const drafts = useUnitDrafts(initialUnits);
  const replace = useReplaceUnits({ mutation: { onSuccess: goBack } });
  return (
    <ScreenFrame
      title={t('title')}
      footer={
        <SubmitButton
          label={tCommon('save')}
          mutation={replace}
          disabled={!drafts.isValid || !drafts.isChanged}
          onPress={() => replace.mutate({ condoId, data: { units: drafts.inputs } })}
        />
      }
    >
      <UnitEditor drafts={drafts} header={<Text color="textMuted">{t('futureOnly')}</Text>} />
      <DiscardGuard isActive={drafts.isChanged && !replace.isPending && !replace.isSuccess} />
    </ScreenFrame>
  );
}

export function EditUnitsScreen() {
  // The editor replaces the whole list, so it never starts from a cached one.
  const query = useListUnits(useCondo().id, { query: { refetchOnMount: 'always' } });
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title={t('title')} query={{ ...query, data }}>
      {({ items }) => <UnitsForm units={items} />}
    </QueryScreen>
  );
}
