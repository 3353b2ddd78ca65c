import { addDays } from 'date-fns';
import { useAppForm } from '@/components/form/useAppForm';
import { NoteSheet } from '@/components/NoteSheet';
import type { MutationState } from '@/components/SubmitButton';
import { ActionMenu, ConfirmSheet, type SheetAction, useSheet } from '@/components/sheets';
import { useCondo } from '@/session/AccountProvider';
import type { Campaign } from './campaign';
import { DeadlineFields } from './form/fields';
import { DeadlineForm } from './form/schemas';
import { t } from './messages';

interface CampaignAction {
  mutation: MutationState;
  run: (value: string, options: { onSuccess: () => void }) => void;
}

interface CampaignMenuProps {
  campaign: Campaign;
  actions?: (SheetAction | false)[];
  extend: CampaignAction;
  cancel: CampaignAction & { text: string };
}

/** The organizer's menu: `actions`, then extending and cancelling where the status allows. */
export function CampaignMenu({ campaign, actions = [], extend, cancel }: CampaignMenuProps) {
  const extendSheet = useSheet();
  const cancelSheet = useSheet();
  const { timeZone } = useCondo();
  const suggestion = { deadline: addDays(campaign.deadline, 2).toISOString() };
  const form = useAppForm(DeadlineForm, suggestion);
  const isOpen = campaign.status === 'open';

  function openExtendSheet() {
    form.reset(suggestion);
    extendSheet.open();
  }

  return (
    <>
      <ActionMenu
        title={campaign.title}
        actions={[
          ...actions,
          isOpen && { label: t('extend'), icon: 'time', onPress: openExtendSheet },
          (isOpen || campaign.status === 'succeeded') && {
            label: t('cancelPurchase'),
            icon: 'close-circle',
            isDestructive: true,
            onPress: cancelSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        {...extendSheet}
        title={t('extend')}
        text={t('extendText')}
        confirmLabel={t('extend')}
        mutation={extend.mutation}
        onConfirm={form.handleSubmit(({ deadline }) =>
          extend.run(deadline, { onSuccess: extendSheet.onClose }),
        )}
      >
        <DeadlineFields control={form.control} name="deadline" timeZone={timeZone} />
      </ConfirmSheet>
      <NoteSheet
        {...cancelSheet}
        title={t('cancelPurchase')}
        text={cancel.text}
        noteLabel={t('reason')}
        confirmLabel={t('cancelPurchase')}
        isDestructive
        mutation={cancel.mutation}
        onConfirm={(note) => cancel.run(note, { onSuccess: cancelSheet.onClose })}
      />
    </>
  );
}
