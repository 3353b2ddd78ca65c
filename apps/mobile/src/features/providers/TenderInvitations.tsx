import { useInviteToTender, useListTenderInvitations } from '@varanda/api';
import { InviteToTenderBody } from '@varanda/api/validation';
import { Callout, ListGroup, ListRow, Section } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryBoundary } from '@/components/QueryBoundary';
import { goBack } from '@/components/ScreenHeader';
import { useAccount } from '@/session/AccountProvider';
import { FormProviders } from './FormProviders';
import { tQuote } from './messages';
import { OfferRow } from './QuoteList';

export function InviteProvidersScreen() {
  const { tenderId } = useLocalSearchParams<{ tenderId: string }>();
  const form = useAppForm(InviteToTenderBody, { providerIds: [] });
  const invite = useInviteToTender({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={tQuote('invite')}
      form={form}
      mutation={invite}
      submitLabel={tQuote('sendInvitations')}
      onSubmit={(data) => invite.mutate({ tenderId, data })}
    >
      <Callout text={tQuote('inviteText')} />
      <FormProviders control={form.control} name="providerIds" />
    </FormScreen>
  );
}

/** The directory providers invited to an open tender. For managers only. */
export function TenderInvitations({ tenderId }: { tenderId: string }) {
  const userId = useAccount().profile.id;
  const query = useListTenderInvitations(tenderId);
  return (
    <Section title={tQuote('invited')}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <ListGroup>
            {items.map((quote) => (
              <OfferRow
                key={quote.id}
                quote={quote}
                // A quote and its chat are private to the manager who sent the invitation.
                onPress={
                  quote.requester.id === userId
                    ? () => router.push(`/quotes/${quote.id}`)
                    : undefined
                }
              />
            ))}
            <ListRow
              icon="person-add"
              title={tQuote('invite')}
              onPress={() => router.push(`/bids/invite?tenderId=${tenderId}`)}
            />
          </ListGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
