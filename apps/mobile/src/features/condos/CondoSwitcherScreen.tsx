import { type OwnMembership, useLeaveMembership } from '@varanda/api';
import { Avatar, Button, Column, ListGroup, ListRow, SearchField, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { VirtualList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { foldText, joinParts } from '@/i18n/format';
import { useAccount } from '@/session/AccountProvider';
import { describeMembership } from './describeMembership';
import { t } from './messages';
import { useEnterCondo } from './useEnterCondo';

const SEARCH_THRESHOLD = 8;

function MembershipRow({ membership }: { membership: OwnMembership }) {
  const sheet = useSheet();
  const leave = useLeaveMembership({ mutation: { onSuccess: sheet.onClose } });
  const canLeave = membership.role !== 'company_staff';
  return (
    <>
      <ListRow
        title={describeMembership(membership)}
        subtitle={membership.status === 'pending' ? t('awaitingApproval') : undefined}
        trailing={
          canLeave && <Button variant="soft" compact label={t('leave')} onPress={sheet.open} />
        }
      />
      <ConfirmSheet
        {...sheet}
        title={t('leaveTitle', { name: membership.unitLabel ?? membership.condoName })}
        text={t('leaveText')}
        confirmLabel={t('leave')}
        isDestructive
        mutation={leave}
        onConfirm={() => leave.mutate({ membershipId: membership.id })}
      />
    </>
  );
}

export function CondoSwitcherScreen() {
  const { condos, condo: selected } = useAccount();
  const enterCondo = useEnterCondo();
  const [search, onSearch] = useSearch();
  return (
    <ScreenFrame title={t('myCondos')}>
      <VirtualList
        items={condos.filter(({ name }) => foldText(name).includes(foldText(search)))}
        getKey={(condo) => condo.id}
        header={
          condos.length > SEARCH_THRESHOLD && (
            <SearchField label={t('findCondo')} onChangeText={onSearch} />
          )
        }
        renderItem={(condo) => (
          <ListRow
            leading={<Avatar name={condo.name} />}
            title={condo.name}
            subtitle={joinParts(
              condo.city,
              condo.isPending ? t('awaitingApproval') : tCommon(`role_${condo.role}`),
            )}
            isChecked={condo.id === selected?.id}
            onPress={() => enterCondo(condo.id)}
          />
        )}
        footer={
          <Column>
            {selected && (
              <Section title={t('myRoles', { name: selected.name })}>
                <ListGroup>
                  {selected.memberships.map((membership) => (
                    <MembershipRow key={membership.id} membership={membership} />
                  ))}
                </ListGroup>
              </Section>
            )}
            <ListGroup>
              <ListRow icon="key" title={t('joinCondo')} onPress={() => router.push('/join')} />
              <ListRow
                icon="add"
                title={t('createCondo')}
                onPress={() => router.push('/condos/new')}
              />
            </ListGroup>
          </Column>
        }
      />
    </ScreenFrame>
  );
}
