import { type BidLine, type TenderDetail, useVoteOnTender } from '@varanda/api';
import { Badge, Button, Card, Column, ProgressBar, Row, Stat, Text } from '@varanda/ui';
import { AttachmentList } from '@/components/files/AttachmentList';
import { useSheet } from '@/components/sheets';
import { useIsOnline } from '@/data/connectivity';
import { t as tSpending } from '@/features/spending/messages';
import { useShare } from '@/features/spending/share';
import { formatMoney, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { AwardSheet, BidMenu } from './BidActions';
import { tContract } from './contractMessages';

export function BidCard({ tender, bid }: { tender: TenderDetail; bid: BidLine }) {
  const isOpen = tender.status === 'open';
  const canManage = useCondo().isManager && isOpen;
  const isOnline = useIsOnline();
  const share = useShare();
  const vote = useVoteOnTender();
  const awardSheet = useSheet();
  const { monthlyCents, upfrontCents, yearlyCents, isOwnVote } = bid;
  const isMonthly = monthlyCents > 0;
  const currentCents = 12 * (tender.currentMonthlyCents ?? 0);
  const highestCents = Math.max(currentCents, ...tender.bids.map((item) => item.yearlyCents));
  const isLowest = tender.bids.length > 1 && yearlyCents === tender.bids[0]?.yearlyCents;
  const savingCents = currentCents - yearlyCents;
  const priceParts = [
    isMonthly && tSpending('aMonth', { amount: formatMoney(monthlyCents) }),
    upfrontCents > 0 && tContract('upfrontOf', { amount: formatMoney(upfrontCents) }),
  ];
  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text variant="subheading">{bid.supplier}</Text>
          <Text variant="caption" color="textMuted">
            {priceParts.filter(Boolean).join(' + ')}
          </Text>
        </Column>
        {canManage && <BidMenu tenderId={tender.id} bid={bid} />}
      </Row>
      <Row align="flex-end" stack>
        <Stat
          label={tContract(isMonthly ? 'firstYear' : 'total')}
          value={formatRoundMoney(yearlyCents)}
        />
        {share && (
          <Stat
            label={tContract(isMonthly ? 'perUnitMonthly' : 'perUnit')}
            value={share.formatPerUnit(yearlyCents / (isMonthly ? 12 : 1))}
          />
        )}
      </Row>
      <ProgressBar ratio={yearlyCents / highestCents} color={isLowest ? 'success' : 'chart1'} />
      {(bid.isAwarded || isLowest || currentCents > 0) && (
        <Row gap="xs" wrap>
          {bid.isAwarded && <Badge tone="success" icon="trophy" label={tContract('awarded')} />}
          {isLowest && <Badge tone="info" label={tContract('lowest')} />}
          {currentCents > 0 && (
            <Badge
              tone={savingCents < 0 ? 'warning' : 'success'}
              label={tContract(savingCents < 0 ? 'wouldCost' : 'wouldSave', {
                amount: formatRoundMoney(Math.abs(savingCents)),
              })}
            />
          )}
        </Row>
      )}
      {bid.notes ? <Text color="textMuted">{bid.notes}</Text> : null}
      {bid.attachments.length > 0 && <AttachmentList attachments={bid.attachments} />}
      <Row gap="sm" stack>
        <Text variant="label" fill>
          {tContract('voteCount', { count: bid.voteCount })}
        </Text>
        {isOpen && (
          <Button
            compact
            variant={isOwnVote ? 'soft' : 'secondary'}
            icon={isOwnVote ? 'checkmark-circle' : undefined}
            label={tContract(isOwnVote ? 'voted' : 'vote')}
            isBusy={vote.isPending}
            disabled={!isOnline}
            onPress={() =>
              vote.mutate({ tenderId: tender.id, data: { bidId: isOwnVote ? null : bid.id } })
            }
          />
        )}
        {canManage && (
          <Button compact variant="soft" label={tContract('award')} onPress={awardSheet.open} />
        )}
      </Row>
      {canManage && <AwardSheet {...awardSheet} tenderId={tender.id} bid={bid} />}
    </Card>
  );
}
