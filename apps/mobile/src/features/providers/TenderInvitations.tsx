import { useInviteToTender, useListTenderInvitations } from '@varanda/api';
import { InviteToTenderBody } from '@varanda/api/validation';
import { ListGroup, ListRow, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { useAccount } from '@/session/AccountProvider';
import { FormProviders } from './FormProviders';
import { tQuote } from './messages';
import { OfferRow } from './QuoteList';

function InvitationSheet({ tenderId, onClose }: { tenderId: string; onClose: () => void }) {
  const { control, handleSubmit } = useAppForm(InviteToTenderBody, { providerIds: [] });
  const invite = useInviteToTender({ mutation: { onSuccess: onClose } });
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={tQuote('invite')}
      text={tQuote('inviteText')}
      confirmLabel={tQuote('sendInvitations')}
      mutation={invite}
      onConfirm={handleSubmit((data) => invite.mutate({ tenderId, data }))}
    >
      <FormProviders control={control} name="providerIds" />
    </ConfirmSheet>
  );
}

/** The directory providers invited to an open tender. For managers only. */
export function TenderInvitations({ tenderId }: { tenderId: string }) {
  const userId = useAccount().profile.id;
  const query = useListTenderInvitations(tenderId);
  const sheet = useSheet();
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
            <ListRow icon="person-add" title={tQuote('invite')} onPress={sheet.open} />
          </ListGroup>
        )}
      </QueryBoundary>
      {sheet.isOpen && <InvitationSheet tenderId={tenderId} onClose={sheet.onClose} />}
    </Section>
  );
}
