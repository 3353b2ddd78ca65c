import { type TenderDetail, useCancelTender, useGetTender } from '@varanda/api';
import { Button, Callout, Card, Column, EmptyState, Row, Stat, Text } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { NoteSheet } from '@/components/NoteSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu, useSheet } from '@/components/sheets';
import { TenderInvitations } from '@/features/providers/TenderInvitations';
import { formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BidCard } from './BidCard';
import { tContract } from './contractMessages';
import { t } from './messages';

function TenderSummary({ tender }: { tender: TenderDetail }) {
  const { title, scope, status, currentMonthlyCents, bids } = tender;
  const currentCents = 12 * (currentMonthlyCents ?? 0);
  // `bids` is sorted by cost, so an open comparison shows its best case.
  const basis = status === 'open' ? bids[0] : bids.find((bid) => bid.isAwarded);
  const savingCents = currentCents - (basis?.yearlyCents ?? currentCents);
  return (
    <Card variant="summary">
      <Column gap="xs">
        <Text variant="heading" color="onSummary">
          {title}
        </Text>
        {scope ? <Text color="onSummaryMuted">{scope}</Text> : null}
      </Column>
      {currentCents > 0 && (
        <Row align="flex-end" stack>
          <Stat
            color="onSummary"
            label={tContract(status === 'awarded' ? 'previousYearly' : 'todayYearly')}
            value={formatRoundMoney(currentCents)}
          />
          {savingCents > 0 && (
            <Stat
              color="onSummary"
              label={tContract('bestEstimate')}
              value={formatRoundMoney(savingCents)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function TenderContent({ tender }: { tender: TenderDetail }) {
  const { id: tenderId, bids, decisionNote, initiativeId } = tender;
  const isOpen = tender.status === 'open';
  const canManage = useCondo().isManager && isOpen;
  const sheet = useSheet();
  const cancel = useCancelTender({ mutation: { onSuccess: sheet.onClose } });
  const supplier = bids.find((bid) => bid.isAwarded)?.supplier;
  const cancelLabel = tContract('cancelTender');
  return (
    <Screen
      title={tContract('tender')}
      actions={
        <ActionMenu
          title={tender.title}
          actions={[
            canManage && {
              icon: 'close-circle',
              label: cancelLabel,
              isDestructive: true,
              onPress: sheet.open,
            },
          ]}
        />
      }
      footer={
        canManage ? (
          <Button
            icon="add"
            label={tContract('addBid')}
            onPress={() => router.push(`/bids/add?tenderId=${tenderId}`)}
          />
        ) : (
          initiativeId && (
            <Button
              label={t('seeResult')}
              onPress={() => router.push(`/savings/initiatives/${initiativeId}`)}
            />
          )
        )
      }
    >
      <TenderSummary tender={tender} />
      {decisionNote && (
        <Callout
          tone={supplier ? 'success' : 'neutral'}
          title={supplier ? tContract('whyAwarded', { supplier }) : tContract('cancelled')}
          text={decisionNote}
        />
      )}
      {bids.map((bid) => (
        <BidCard key={bid.id} tender={tender} bid={bid} />
      ))}
      {isOpen &&
        (bids.length > 0 ? (
          <Callout text={tContract('advisory')} />
        ) : (
          <EmptyState icon="podium" title={tContract('noBids')} text={tContract('noBidsText')} />
        ))}
      {canManage && <TenderInvitations tenderId={tenderId} />}
      <NoteSheet
        {...sheet}
        isDestructive
        title={cancelLabel}
        noteLabel={t('publicNote')}
        confirmLabel={cancelLabel}
        mutation={cancel}
        onConfirm={(note) => cancel.mutate({ tenderId, data: { note } })}
      />
    </Screen>
  );
}

export function TenderScreen() {
  const query = useGetTender(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={tContract('tender')} query={query} skeleton="summary">
      {(tender) => <TenderContent tender={tender} />}
    </QueryScreen>
  );
}
