import { Row, Text } from '@varanda/ui';
import { StyleSheet } from 'react-native';
import { formatDay } from '@/i18n/format';

/** A row's subtitle. If `text` does not fit beside the date, it moves whole to the next line. */
export function DatedCaption({ date, text }: { date: string; text: string }) {
  return (
    <Row gap="sm" wrap style={styles.row}>
      <Text variant="captionBold" color="textMuted">
        {formatDay(date)}
      </Text>
      {text ? (
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
