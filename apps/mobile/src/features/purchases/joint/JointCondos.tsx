import { type JointCondo, useAddJointCompanyCondos } from '@varanda/api';
import { Avatar, Badge, ListGroup, ListRow, Section } from '@varanda/ui';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { getShareLink } from '@/data/http';
import { useServices } from '@/platform/services';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { formatQuantity } from '../campaign';
import type { JointProps } from './JointActions';
import { tJoint } from './messages';

function Invitation({ purchase, code }: JointProps & { code: string }) {
  const { files } = useServices();
  const condoId = useCondo().id;
  const sheet = useSheet();
  const add = useAddJointCompanyCondos({ mutation: { onSuccess: sheet.onClose } });
  const link = getShareLink(`/joint-purchases?code=${code}`);
  const message = tJoint('inviteMessage', { title: purchase.title, code, link });
  const count = purchase.addableCondoCount;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-social"
          title={tJoint('invite')}
          subtitle={tJoint('inviteCode', { code })}
          onPress={() => files.shareText(message)}
        />
        {count > 0 && (
          <ListRow
            icon="briefcase"
            tone="info"
            title={tJoint('addCompanyCondos', { count })}
            onPress={sheet.open}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        {...sheet}
        title={tJoint('addCompanyTitle')}
        text={tJoint('addCompanyText')}
        confirmLabel={tJoint('addCompanyConfirm')}
        mutation={add}
        onConfirm={() => add.mutate({ condoId, purchaseId: purchase.id })}
      />
    </>
  );
}

/** Pressing another condo that the user manages selects it, so that they can order for it. */
function CondoRow({
  condo: { id, name, qty },
  unitLabel,
}: {
  condo: JointCondo;
  unitLabel: string;
}) {
  const { selectCondo } = useAccount();
  const isSelected = id === useCondo().id;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={qty ? formatQuantity(qty, unitLabel) : tJoint('undecided')}
      trailing={isSelected && <Badge tone="primary" label={tJoint('current')} />}
      onPress={id && !isSelected ? () => selectCondo(id) : undefined}
    />
  );
}

export function JointCondos({ purchase, isOpen }: JointProps & { isOpen: boolean }) {
  return (
    <Section title={tJoint('condos')}>
      {isOpen && purchase.inviteCode && (
        <Invitation purchase={purchase} code={purchase.inviteCode} />
      )}
      <ListGroup>
        {purchase.condos.map((condo, index) => (
          <CondoRow key={condo.id ?? index} condo={condo} unitLabel={purchase.unitLabel} />
        ))}
      </ListGroup>
    </Section>
  );
}
