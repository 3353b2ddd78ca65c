import { type QuoteDetail, type QuoteStatus, useGetQuote } from '@varanda/api';
import {
  Amount,
  Badge,
  Button,
  Callout,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Row,
  Section,
  StepIndicator,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu } from '@/components/sheets';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { getStatusBadge, isLowestPrice } from './display';
import { tQuote } from './messages';
import { OfferRow } from './QuoteList';
import { useQuoteActions } from './QuoteSheets';
import { RatingLine, Stars } from './Ratings';

const STEPS: QuoteStatus[] = ['requested', 'offered', 'accepted', 'completed'];

function PriceCard({ quote }: { quote: QuoteDetail }) {
  return (
    <Card>
      <Row gap="xs" wrap>
        <Badge {...getStatusBadge(quote.status)} />
        {isLowestPrice(quote) && <Badge tone="success" icon="pricetag" label={tQuote('lowest')} />}
      </Row>
      {quote.priceCents !== null && (
        <Row gap="sm" align="baseline">
          <Amount value={formatMoney(quote.priceCents)} />
          {quote.isMonthly && <Text color="textMuted">{tQuote('perMonth')}</Text>}
        </Row>
      )}
      <Text selectable>{quote.text}</Text>
      <Text variant="caption" color="textMuted">
        {formatDate(quote.createdAt, 'dayTime')}
      </Text>
      {quote.rating !== null && (
        <>
          <Divider />
          <Stars rating={quote.rating} size={22} />
          {quote.review && <Text>{quote.review}</Text>}
        </>
      )}
    </Card>
  );
}

function PeerRows({ quote }: { quote: QuoteDetail }) {
  if (quote.party === 'provider') {
    return (
      <ListGroup>
        <ListRow
          leading={<PersonAvatar person={quote.requester} />}
          title={quote.requester.name}
          subtitle={joinParts(quote.condoName, quote.city)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        leading={<PersonAvatar person={quote.provider} />}
        title={quote.provider.name}
        onPress={() => router.push(`/providers/${quote.providerId}?condoId=${quote.condoId}`)}
      >
        <RatingLine {...quote} />
      </ListRow>
      {quote.tenderId && (
        <ListRow
          icon="podium"
          title={tQuote('seeTender')}
          onPress={() => router.push(`/bids/${quote.tenderId}?condoId=${quote.condoId}`)}
        />
      )}
    </ListGroup>
  );
}

function QuoteContent({ quote }: { quote: QuoteDetail }) {
  const { nextStep, decline, sheet } = useQuoteActions(quote);
  return (
    <Screen
      title={tQuote('quote')}
      actions={
        <ActionMenu
          title={tQuote('quote')}
          actions={[decline && { ...decline, icon: 'close-circle', isDestructive: true }]}
        />
      }
      footer={
        <Row gap="sm" stack>
          <Button
            fill
            variant="secondary"
            icon="chatbubble-outline"
            label={tQuote('chat')}
            onPress={() => router.navigate(`/messages/${quote.threadId}`)}
          />
          {nextStep && <Button fill {...nextStep} />}
        </Row>
      }
    >
      <StepIndicator step={STEPS.indexOf(quote.status) + 1} stepCount={STEPS.length} />
      <PriceCard quote={quote} />
      <PeerRows quote={quote} />
      {quote.tenderId && quote.party === 'provider' && <Callout text={tQuote('tenderNote')} />}
      {quote.alternatives.length > 0 && (
        <Section title={tQuote('alternatives')}>
          <ListGroup>
            {quote.alternatives.map((other) => (
              <OfferRow
                key={other.id}
                quote={other}
                onPress={() => router.replace(`/quotes/${other.id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {quote.photos.length > 0 && (
        <Section title={tQuote('photos')}>
          <PhotoGrid photos={quote.photos} />
        </Section>
      )}
      {sheet}
    </Screen>
  );
}

export function QuoteScreen() {
  const query = useGetQuote(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={tQuote('quote')} query={query} skeleton="summary">
      {(quote) => <QuoteContent quote={quote} />}
    </QueryScreen>
  );
}
