import { type ProviderDetail, useGetProvider, useRequestQuotes } from '@varanda/api';
import { RequestQuotesBody } from '@varanda/api/validation';
import { router, useLocalSearchParams } from 'expo-router';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { FormProviders } from './FormProviders';
import { tQuote } from './messages';

function QuoteForm({ provider }: { provider: ProviderDetail }) {
  const condoId = useCondo().id;
  const form = useAppForm(RequestQuotesBody, { providerIds: [provider.id], photoIds: [] });
  const { control } = form;
  const request = useRequestQuotes({
    mutation: {
      onSuccess({ items }) {
        const quote = items.find(({ providerId }) => providerId === provider.id) ?? items[0];
        showSuccessToast(tQuote('requestSent'));
        router.replace(`/quotes/${quote?.id}`);
      },
    },
  });
  return (
    <FormScreen
      title={tQuote('ask')}
      form={form}
      mutation={request}
      submitLabel={tQuote('sendRequest')}
      onSubmit={(data) => request.mutate({ condoId, data })}
    >
      <FormText
        control={control}
        name="text"
        label={tQuote('job')}
        placeholder={tQuote('jobExample')}
        hint={tQuote('jobHint')}
        multiline
      />
      <FormAttachments
        control={control}
        name="photoIds"
        label={tQuote('photos')}
        hint={tCommon('optional')}
      />
      <FormProviders
        control={control}
        name="providerIds"
        initialProvider={provider}
        category={provider.categories[0]}
      />
    </FormScreen>
  );
}

export function NewQuoteScreen() {
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const query = useGetProvider(useCondo().id, providerId);
  return (
    <QueryScreen title={tQuote('ask')} query={query}>
      {(provider) => <QuoteForm provider={provider} />}
    </QueryScreen>
  );
}
