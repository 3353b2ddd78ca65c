import { type QuoteLine, type QuoteParty, QuoteStatus, useListQuotesInfinite } from '@varanda/api';
import { Badge, type ButtonProps, Card, ChipGroup, Column, ListRow, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { formatAge, joinParts } from '@/i18n/format';
import { formatPrice, getStatusBadge } from './display';
import { tQuote } from './messages';
import { RatingLine, Stars } from './Ratings';

const FILTERS = [
  { value: undefined, label: tCommon('all') },
  ...Object.values(QuoteStatus).map((value) => ({ value, label: tQuote(`status_${value}`) })),
];

/** One of several quotes for the same job. */
export function OfferRow({ quote, onPress }: { quote: QuoteLine; onPress?: () => void }) {
  return (
    <ListRow
      leading={<PersonAvatar person={quote.provider} />}
      title={quote.provider.name}
      value={formatPrice(quote)}
      trailing={quote.status !== 'offered' && <Badge {...getStatusBadge(quote.status)} />}
      onPress={onPress}
    >
      <RatingLine {...quote} />
    </ListRow>
  );
}

function QuoteCard({ quote, party }: { quote: QuoteLine; party: QuoteParty }) {
  const peer = party === 'provider' ? quote.requester : quote.provider;
  const awaitsRating = party === 'requester' && quote.status === 'completed' && !quote.rating;
  return (
    <Card onPress={() => router.push(`/quotes/${quote.id}`)}>
      <Row>
        <PersonAvatar person={peer} />
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={2}>
            {peer.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinParts(quote.condoName, formatAge(quote.createdAt))}
          </Text>
        </Column>
        {quote.rating !== null && <Stars rating={quote.rating} />}
      </Row>
      <Text numberOfLines={2}>{quote.text}</Text>
      <Row justify="space-between" wrap>
        {awaitsRating ? (
          <Badge tone="warning" icon="star" label={tQuote('awaitsRating')} />
        ) : (
          <Badge {...getStatusBadge(quote.status)} />
        )}
        <Text variant="subheading" numeric>
          {formatPrice(quote)}
        </Text>
      </Row>
    </Card>
  );
}

interface QuoteListProps {
  party: QuoteParty;
  header?: ReactNode;
  emptyText: string;
  emptyAction?: ButtonProps;
}

export function QuoteList({ party, header, emptyText, emptyAction }: QuoteListProps) {
  const [status, setStatus] = useState<QuoteStatus>();
  const query = useListQuotesInfinite({ party, status }, PAGED);
  return (
    <PagedList
      query={query}
      layout="cards"
      header={
        <>
          {header}
          <ChipGroup options={FILTERS} value={status} onChange={setStatus} />
        </>
      }
      renderItem={(quote) => <QuoteCard quote={quote} party={party} />}
      empty={{
        icon: 'document-text',
        title: tQuote('noQuotes'),
        text: emptyText,
        action: emptyAction,
      }}
    />
  );
}
