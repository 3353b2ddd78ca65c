import { useGetNoticeReach, useSendNoticeReminder } from '@varanda/api';
import { Card, Column, ProgressBar, Row, Section, Stat, Text } from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { formatDate, formatNumber } from '@/i18n/format';
import { t } from './messages';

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
            {unreadUnits.length > 0 && (
              <Column gap="xs">
                <Text variant="label">{t('unreadUnits')}</Text>
                <Text color="textMuted">
                  {unreadUnits.map((label) => label.replace('-', '\u2011')).join(', ')}
                </Text>
              </Column>
            )}
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}
