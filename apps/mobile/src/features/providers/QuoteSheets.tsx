import {
  type QuoteAction,
  type QuoteDetail,
  useAcceptQuote,
  useCompleteQuote,
  useDeclineQuote,
  useOfferQuotePrice,
  useRateQuote,
} from '@varanda/api';
import { OfferQuotePriceBody, RateQuoteBody } from '@varanda/api/validation';
import { Field, ListGroup, playSuccessHaptic } from '@varanda/ui';
import { useState } from 'react';
import { FormMoney, FormSwitch, FormText, useField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { ConfirmSheet } from '@/components/sheets';
import { formatMoney } from '@/i18n/format';
import { tQuote } from './messages';
import { StarInput } from './Ratings';

interface QuoteSheetProps {
  quote: QuoteDetail;
  isOpen: boolean;
  onClose: () => void;
}

function buildMutationOptions({ onClose }: Pick<QuoteSheetProps, 'onClose'>) {
  function onSuccess() {
    playSuccessHaptic();
    onClose();
  }
  return { mutation: { onSuccess } };
}

function OfferSheet({ quote, ...sheet }: QuoteSheetProps) {
  const { control, handleSubmit } = useAppForm(OfferQuotePriceBody, {
    priceCents: quote.priceCents ?? 0,
    isMonthly: quote.isMonthly,
  });
  const offer = useOfferQuotePrice(buildMutationOptions(sheet));
  return (
    <ConfirmSheet
      {...sheet}
      title={getActionLabel('offer', quote)}
      text={quote.tenderId ? tQuote('tenderNote') : undefined}
      confirmLabel={tQuote('offer')}
      mutation={offer}
      onConfirm={handleSubmit((data) => offer.mutate({ quoteId: quote.id, data }))}
    >
      <FormMoney control={control} name="priceCents" label={tQuote('price')} large />
      {quote.tenderId && (
        <ListGroup>
          <FormSwitch control={control} name="isMonthly" title={tQuote('isMonthly')} />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}

function AcceptSheet({ quote, ...sheet }: QuoteSheetProps) {
  // Fixed while the sheet is open, so that a new offer cannot replace the price being accepted.
  const [priceCents, setPriceCents] = useState(quote.priceCents ?? 0);
  const accept = useAcceptQuote(buildMutationOptions(sheet));
  if (accept.isError && quote.priceCents && quote.priceCents !== priceCents) {
    setPriceCents(quote.priceCents);
  }
  return (
    <ConfirmSheet
      {...sheet}
      title={tQuote('acceptTitle', { name: quote.provider.name })}
      text={tQuote('acceptText')}
      confirmLabel={tQuote('acceptPrice', { price: formatMoney(priceCents) })}
      mutation={accept}
      onConfirm={() => accept.mutate({ quoteId: quote.id, data: { priceCents } })}
    />
  );
}

function CompleteSheet({ quote, ...sheet }: QuoteSheetProps) {
  const complete = useCompleteQuote(buildMutationOptions(sheet));
  return (
    <ConfirmSheet
      {...sheet}
      title={tQuote('completeTitle')}
      text={tQuote('completeText')}
      confirmLabel={tQuote('complete')}
      mutation={complete}
      onConfirm={() => complete.mutate({ quoteId: quote.id })}
    />
  );
}

function DeclineSheet({ quote, ...sheet }: QuoteSheetProps) {
  const decline = useDeclineQuote(buildMutationOptions(sheet));
  return (
    <ConfirmSheet
      {...sheet}
      isDestructive
      title={tQuote('decline')}
      text={tQuote('declineText')}
      confirmLabel={tQuote('decline')}
      mutation={decline}
      onConfirm={() => decline.mutate({ quoteId: quote.id })}
    />
  );
}

function RateSheet({ quote, ...sheet }: QuoteSheetProps) {
  const { control, handleSubmit } = useAppForm(RateQuoteBody, { rating: 0, review: null });
  const rating = useField({ control, name: 'rating' });
  const rate = useRateQuote(buildMutationOptions(sheet));
  return (
    <ConfirmSheet
      {...sheet}
      title={tQuote('rateTitle')}
      confirmLabel={tQuote('sendRating')}
      mutation={rate}
      onConfirm={handleSubmit((data) => rate.mutate({ quoteId: quote.id, data }))}
    >
      <Field label={tQuote('rating')} error={rating.error}>
        <StarInput rating={Number(rating.value)} onChange={rating.onChange} />
      </Field>
      <FormText
        control={control}
        name="review"
        label={tQuote('review')}
        hint={tQuote('reviewHint')}
        multiline
        nullable
      />
    </ConfirmSheet>
  );
}

const SHEETS = {
  offer: OfferSheet,
  accept: AcceptSheet,
  complete: CompleteSheet,
  decline: DeclineSheet,
  rate: RateSheet,
};

function getActionLabel(action: QuoteAction, quote: QuoteDetail): string {
  return tQuote(action === 'offer' && quote.priceCents ? 'changeOffer' : action);
}

/** Returns the button props of a quote's next step and of declining, and the open sheet. */
export function useQuoteActions(quote: QuoteDetail) {
  const [openAction, setOpenAction] = useState<QuoteAction | null>(null);
  const buildButton = (action: QuoteAction | undefined) =>
    action && { label: getActionLabel(action, quote), onPress: () => setOpenAction(action) };
  const OpenSheet = openAction && SHEETS[openAction];
  return {
    nextStep: buildButton(quote.actions.find((action) => action !== 'decline')),
    decline: buildButton(quote.actions.find((action) => action === 'decline')),
    sheet: OpenSheet && <OpenSheet quote={quote} isOpen onClose={() => setOpenAction(null)} />,
  };
}
