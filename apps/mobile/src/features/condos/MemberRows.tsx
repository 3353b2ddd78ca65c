import {
  type MemberLine,
  type RoleChange,
  useApproveMembership,
  useChangeRole,
  useHandOverManagement,
  useRejectMembership,
  useRemoveMembership,
} from '@varanda/api';
import { Card, Column, ListRow, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { DecisionButtons } from '@/components/DecisionButtons';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { formatAge, joinParts } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { describeMembership } from './describeMembership';
import { t } from './messages';

const ROLE_ICONS = { manager: 'key', resident: 'home', concierge: 'shield' } as const;
const ROLES: RoleChange['role'][] = ['manager', 'resident', 'concierge'];

export function PendingMemberCard({ member }: { member: MemberLine }) {
  const { name } = member.person;
  const variables = { membershipId: member.id };
  const reject = useRejectMembership();
  const approve = useApproveMembership({
    mutation: { onSuccess: () => showSuccessToast(t('approved', { name })) },
  });
  return (
    <Card>
      <Row>
        <PersonAvatar person={member.person} />
        <Column gap="none" fill>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(describeMembership(member), formatAge(member.createdAt))}
          </Text>
          <Text variant="caption" color="textMuted">
            {member.email}
          </Text>
        </Column>
      </Row>
      <DecisionButtons
        decline={{ label: t('reject'), mutation: reject, onPress: () => reject.mutate(variables) }}
        accept={{
          label: t('approve'),
          mutation: approve,
          onPress: () => approve.mutate(variables),
        }}
      />
    </Card>
  );
}

export function ActiveMemberRow({ member }: { member: MemberLine }) {
  const { name } = member.person;
  const [newRole, setNewRole] = useState<RoleChange['role'] | null>(null);
  const removeSheet = useSheet();
  const handoverSheet = useSheet();
  const handOver = useHandOverManagement({
    mutation: { onSuccess: () => router.dismissTo('/feed') },
  });
  const { profile, condo } = useAccount();
  const canHandOver = condo?.role === 'manager' && member.person.id !== profile.id;
  const changeRole = useChangeRole({ mutation: { onSuccess: () => setNewRole(null) } });
  const remove = useRemoveMembership({ mutation: { onSuccess: removeSheet.onClose } });
  const otherRoles = ROLES.filter(
    (role) => role !== member.role && (member.unitId || role !== 'resident'),
  );
  const menu = (
    <ActionMenu
      plain
      title={name}
      actions={[
        ...otherRoles.map((role) => ({
          label: t(`make_${role}`),
          icon: ROLE_ICONS[role],
          onPress: () => setNewRole(role),
        })),
        canHandOver && {
          label: t('handOver'),
          icon: 'swap-horizontal',
          onPress: handoverSheet.open,
        },
        {
          label: t('removeMember'),
          icon: 'person-remove',
          isDestructive: true,
          onPress: removeSheet.open,
        },
      ]}
    />
  );
  return (
    <>
      <ListRow
        leading={<PersonAvatar person={member.person} />}
        title={name}
        subtitle={describeMembership(member)}
        isTrailingFixed
        trailing={member.role !== 'company_staff' && menu}
      />
      {newRole && (
        <ConfirmSheet
          isOpen
          onClose={() => setNewRole(null)}
          title={name}
          text={t(`role_${newRole}`, { name })}
          confirmLabel={t(`make_${newRole}`)}
          mutation={changeRole}
          onConfirm={() => changeRole.mutate({ membershipId: member.id, data: { role: newRole } })}
        />
      )}
      <ConfirmSheet
        {...handoverSheet}
        title={name}
        text={t('handOverText', { name })}
        confirmLabel={t('handOver')}
        mutation={handOver}
        onConfirm={() => handOver.mutate({ membershipId: member.id })}
      />
      <ConfirmSheet
        {...removeSheet}
        title={name}
        text={t('removeMemberText', { name })}
        confirmLabel={t('removeMember')}
        isDestructive
        mutation={remove}
        onConfirm={() => remove.mutate({ membershipId: member.id })}
      />
    </>
  );
}
