import { type QuoteDetail, useGetQuote } from '@varanda/api';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { StaleDataWarning } from '@/components/QueryBoundary';
import { formatPrice, getStatusBadge } from './display';
import { tQuote } from './messages';
import { useQuoteActions } from './QuoteSheets';

function BannerCard({ quote }: { quote: QuoteDetail }) {
  const { nextStep, sheet } = useQuoteActions(quote);
  return (
    <Card gap="xs">
      <Touchable
        role="link"
        hitSlop={spacing.md}
        onPress={() => router.navigate(`/quotes/${quote.id}`)}
      >
        <Row gap="sm">
          <Text variant="label" numberOfLines={1} fill>
            {quote.text}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Touchable>
      <Row stack>
        <Column gap="xs" align="flex-start" fill>
          <Text variant="heading" numeric>
            {formatPrice(quote) ?? tQuote('noPrice')}
          </Text>
          <Badge {...getStatusBadge(quote.status)} />
        </Column>
        {nextStep && <Button compact {...nextStep} />}
      </Row>
      {sheet}
    </Card>
  );
}

/** A quote's status and next step, above its chat. */
export function QuoteBanner({ quoteId }: { quoteId: string }) {
  const { data, error } = useGetQuote(quoteId);
  return (
    <Column style={styles.banner}>
      {data ? <BannerCard quote={data} /> : <StaleDataWarning error={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
