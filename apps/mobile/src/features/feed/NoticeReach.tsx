import { useGetNoticeReach, useSendNoticeReminder } from '@varanda/api';
import { Button, Card, Column, ProgressBar, Row, Section, Stat, Text } from '@varanda/ui';
import { useState } from 'react';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { formatDate, formatNumber } from '@/i18n/format';
import { t } from './messages';

const PREVIEW_UNIT_COUNT = 12;
const NON_BREAKING_HYPHEN = '\u2011';

function UnreadUnits({ labels }: { labels: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLabels = isExpanded ? labels : labels.slice(0, PREVIEW_UNIT_COUNT);
  const hiddenCount = labels.length - visibleLabels.length;
  return (
    <Column gap="xs">
      <Text variant="label">{t('unreadUnits')}</Text>
      <Text color="textMuted" selectable>
        {visibleLabels.join(', ').replaceAll('-', NON_BREAKING_HYPHEN)}
      </Text>
      {hiddenCount > 0 && (
        <Button
          compact
          variant="plain"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

export function NoticeReach({ postId }: { postId: string }) {
  const query = useGetNoticeReach(postId, { query: { staleTime: 0 } });
  const remind = useSendNoticeReminder({
    mutation: { onSuccess: () => showSuccessToast(t('reminded')) },
  });
  return (
    <Section title={t('reach')}>
      <QueryBoundary query={query}>
        {({ readCount, unreadCount, unreadUnits, remindedAt }) => (
          <Card>
            <Row>
              <Stat label={t('readers')} value={formatNumber(readCount)} color="success" />
              <Stat label={t('nonReaders')} value={formatNumber(unreadCount)} />
            </Row>
            <ProgressBar ratio={readCount / (readCount + unreadCount)} color="success" />
            {unreadCount > 0 && (
              <SubmitButton
                variant="soft"
                compact
                icon="notifications"
                label={t('remind', { count: unreadCount })}
                mutation={remind}
                onPress={() => remind.mutate({ postId })}
              />
            )}
            {remindedAt && (
              <Text variant="caption" color="textMuted" align="center">
                {t('lastReminder', { date: formatDate(remindedAt, 'dayTime') })}
              </Text>
            )}
            {unreadUnits.length > 0 && <UnreadUnits labels={unreadUnits} />}
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}
