import { Button, Column, createStyles, Icon, Row, radius, spacing, Text } from '@varanda/ui';
import { View } from 'react-native';
import { tCommon } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { t } from './messages';
import { removeEntry, setEntryError } from './outbox';
import type { MessageRow } from './rows';

const TAIL_RADIUS = 6;

function RefusalActions({ clientId }: { clientId: string }) {
  return (
    <Row gap="none" justify="flex-end" wrap>
      <Button
        compact
        variant="plain"
        label={tCommon('delete')}
        onPress={() => removeEntry(clientId)}
      />
      <Button
        compact
        variant="plain"
        label={tCommon('retry')}
        onPress={() => setEntryError(clientId, undefined)}
      />
    </Row>
  );
}

export function MessageBubble({ row }: { row: MessageRow }) {
  const styles = useStyles();
  const { text, isOwn, sentAt, entry, dayLabel } = row;
  const isFilled = isOwn && !entry;
  const isRefused = Boolean(entry?.errorCode);
  const mutedColor = isFilled ? 'onPrimary' : 'textMuted';
  const noteColor = isRefused ? 'danger' : mutedColor;
  const note = sentAt ? formatDate(sentAt, 'time') : t(isRefused ? 'notSent' : 'sending');
  return (
    <Column gap="none">
      {dayLabel && (
        <View style={styles.day}>
          <Text variant="captionBold" color="neutral">
            {dayLabel}
          </Text>
        </View>
      )}
      <View
        accessible
        aria-label={`${isOwn ? t('ownText', { text }) : text}, ${note}`}
        style={[styles.bubble, isOwn ? styles.own : styles.incoming, entry && styles.pending]}
      >
        <Text color={isFilled ? 'onPrimary' : 'text'} selectable>
          {text}
        </Text>
        <Row gap="xs" justify="flex-end">
          {entry && (
            <Icon name={isRefused ? 'alert-circle' : 'time-outline'} size={13} color={noteColor} />
          )}
          <Text variant="caption" color={noteColor} numeric>
            {note}
          </Text>
        </Row>
      </View>
      {entry?.errorCode && <RefusalActions clientId={entry.clientId} />}
    </Column>
  );
}

export function TypingBubble({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.bubble, styles.incoming]}>
      <Icon name="ellipsis-horizontal" color="primary" />
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t('typing', { name })}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  bubble: {
    maxWidth: '82%',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  pending: { backgroundColor: colors.primaryTint },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
