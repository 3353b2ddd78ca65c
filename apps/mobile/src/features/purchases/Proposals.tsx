import {
  type ProposalLine,
  useDeletePurchaseProposal,
  useListPurchaseProposalsInfinite,
  useProposePurchase,
  useSetProposalInterest,
  useWithdrawProposalInterest,
} from '@varanda/api';
import { ProposePurchaseBody } from '@varanda/api/validation';
import { Badge, Button, Card, Column, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormInteger, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { SubmitButton } from '@/components/SubmitButton';
import { ActionMenu, ConfirmSheet, type SheetState, useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { formatAge, joinParts } from '@/i18n/format';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { QuantityStepper } from './CampaignParts';
import { formatQuantity, MAX_QTY } from './campaign';
import { t } from './messages';

export function ProposeSheet({ onProposed, ...sheet }: SheetState & { onProposed: () => void }) {
  const condoId = useCondo().id;
  const form = useAppForm(ProposePurchaseBody, { title: '', description: '', qty: 1 });
  const { control } = form;
  const propose = useProposePurchase({
    mutation: {
      onSuccess() {
        sheet.onClose();
        form.reset();
        onProposed();
      },
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('suggest')}
      confirmLabel={t('suggestConfirm')}
      mutation={propose}
      onConfirm={form.handleSubmit((data) => propose.mutate({ condoId, data }))}
    >
      <FormText
        control={control}
        name="title"
        label={t('product')}
        placeholder={t('productPlaceholder')}
      />
      <FormText
        control={control}
        name="description"
        label={t('description')}
        placeholder={tCommon('optional')}
        multiline
      />
      <FormInteger control={control} name="qty" label={t('howMany')} />
    </ConfirmSheet>
  );
}

function InterestButton({ proposal }: { proposal: ProposalLine }) {
  const { id: proposalId, myQty } = proposal;
  const sheet = useSheet();
  const [qty, setQty] = useState(myQty ?? 1);
  const options = { mutation: { onSuccess: sheet.onClose } };
  const save = useSetProposalInterest(options);
  const withdraw = useWithdrawProposalInterest(options);
  return (
    <>
      <Button
        compact
        fill
        variant={myQty ? 'secondary' : 'soft'}
        icon={myQty ? 'checkmark' : 'hand-left'}
        label={myQty ? t('youWant', { qty: myQty }) : t('wantIt')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title={proposal.title}
        text={t('interestText')}
        confirmLabel={tCommon('save')}
        mutation={save}
        onConfirm={() => save.mutate({ proposalId, data: { qty } })}
      >
        <Row stack>
          <Text variant="label" fill>
            {t('howMany')}
          </Text>
          <QuantityStepper value={qty} max={MAX_QTY} onChange={setQty} />
        </Row>
        {myQty !== null && (
          <SubmitButton
            variant="plain"
            label={t('dropInterest')}
            mutation={withdraw}
            onPress={() => withdraw.mutate({ proposalId })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

function ProposalCard({ proposal }: { proposal: ProposalLine }) {
  const { isManager, units } = useCondo();
  const isAuthor = useAccount().profile.id === proposal.author.id;
  const sheet = useSheet();
  const remove = useDeletePurchaseProposal({ mutation: { onSuccess: sheet.onClose } });
  const label = t('deleteIdea');
  return (
    <Card>
      <Row>
        <PersonAvatar person={proposal.author} />
        <Column gap="none" fill>
          <Text variant="subheading">{proposal.title}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(proposal.author.name, formatAge(proposal.createdAt))}
          </Text>
        </Column>
        <ActionMenu
          plain
          title={proposal.title}
          actions={[
            (isManager || isAuthor) && {
              label,
              icon: 'trash',
              isDestructive: true,
              onPress: sheet.open,
            },
          ]}
        />
      </Row>
      {proposal.description ? <Text color="textMuted">{proposal.description}</Text> : null}
      <Row gap="xs" wrap>
        <Badge
          tone="info"
          icon="people"
          label={t('interested', { count: proposal.interestedCount })}
        />
        <Badge label={formatQuantity(proposal.totalQty)} />
      </Row>
      <Row gap="sm" stack>
        {units.length > 0 && <InterestButton proposal={proposal} />}
        {isManager && (
          <Button
            compact
            fill
            label={t('launch')}
            onPress={() => router.push(`/purchases/new?proposalId=${proposal.id}`)}
          />
        )}
      </Row>
      <ConfirmSheet
        {...sheet}
        title={label}
        text={proposal.title}
        confirmLabel={tCommon('delete')}
        isDestructive
        mutation={remove}
        onConfirm={() => remove.mutate({ proposalId: proposal.id })}
      />
    </Card>
  );
}

export function ProposalList({ header }: { header: ReactNode }) {
  const query = useListPurchaseProposalsInfinite(useCondo().id, {}, PAGED);
  return (
    <PagedList
      query={query}
      layout="cards"
      header={header}
      renderItem={(proposal) => <ProposalCard key={proposal.id} proposal={proposal} />}
      empty={{ icon: 'bulb', tone: 'warning', title: t('noIdeas'), text: t('noIdeasText') }}
    />
  );
}
