import type { FeeRunInput, FeeShare } from '@varanda/api';
import {
  Amount,
  Callout,
  Card,
  Column,
  DetailRow,
  EmptyState,
  SearchField,
  StepIndicator,
  Text,
} from '@varanda/ui';
import { NO_SEARCH_RESULTS, VirtualList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { type MutationState, SubmitButton } from '@/components/SubmitButton';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { capitalize, foldText, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { FeeShareRow } from './FeeShareRow';
import { t } from './messages';

interface FeeReviewProps {
  details: FeeRunInput;
  shares: FeeShare[];
  mutation: MutationState;
  onIssue: () => void;
  onBack: () => void;
}

export function FeeReview({ details, shares, mutation, onIssue, onBack }: FeeReviewProps) {
  const [search, onSearch] = useSearch();
  const { totalCents, reserveCents = 0 } = details;
  const count = shares.filter((share) => share.amountCents > 0).length;
  return (
    <ScreenFrame
      title={t('reviewFee')}
      onBack={onBack}
      footer={
        <SubmitButton label={t('issueCharges', { count })} mutation={mutation} onPress={onIssue} />
      }
    >
      <VirtualList
        items={shares.filter(({ unitLabel }) => foldText(unitLabel).includes(foldText(search)))}
        getKey={(share) => share.unitId}
        renderItem={(share) => <FeeShareRow share={share} />}
        placeholder={<EmptyState {...NO_SEARCH_RESULTS} />}
        header={
          <>
            <StepIndicator step={2} stepCount={3} />
            <Card>
              <Column gap="none">
                <Text variant="caption" color="textMuted">
                  {joinParts(
                    capitalize(formatDate(details.referenceMonth, 'monthYear')),
                    t('dueOn', { date: formatDate(details.dueDate, 'day') }),
                  )}
                </Text>
                <Amount value={formatMoney(totalCents)} />
              </Column>
              {reserveCents > 0 && (
                <Column gap="sm">
                  <DetailRow
                    label={t('ordinaryPart')}
                    value={formatMoney(totalCents - reserveCents)}
                  />
                  <DetailRow label={t('reservePart')} value={formatMoney(reserveCents)} />
                </Column>
              )}
              <Callout tone="success" text={t('addsUp', { count })} />
            </Card>
            <SearchField label={tCommon('findUnit')} onChangeText={onSearch} />
          </>
        }
      />
    </ScreenFrame>
  );
}
