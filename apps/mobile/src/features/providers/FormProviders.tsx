import { type ProviderCategory, type ProviderLine, useListProviders } from '@varanda/api';
import { Column, Field, ListGroup, ListRow, SearchField, Text } from '@varanda/ui';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Binding, useField } from '@/components/form/fields';
import { toggleValue } from '@/components/form/toggleValue';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { joinParts } from '@/i18n/format';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { formatCategories } from './display';
import { t, tQuote } from './messages';
import { RatingLine } from './Ratings';

const SUGGESTION_COUNT = 10;

interface FormProvidersProps {
  /** The provider that the form's default value holds. */
  initialProvider?: ProviderLine;
  /** Narrows the suggestions until the user searches. */
  category?: ProviderCategory;
}

/** Chooses directory providers. A chosen one stays listed when the search changes. */
export function FormProviders<Values extends FieldValues>(
  props: Binding<Values> & FormProvidersProps,
) {
  const { initialProvider, category } = props;
  const { value, onChange, error } = useField(props);
  const userId = useAccount().profile.id;
  const selectedIds: string[] = value;
  const [toggledProviders, setToggledProviders] = useState(
    initialProvider ? [initialProvider] : [],
  );
  const [search, onChangeText] = useSearch();
  const filter = search ? { search } : { category };
  const query = useListProviders(useCondo().id, { ...filter, limit: SUGGESTION_COUNT });

  function toggleProvider(provider: ProviderLine) {
    setToggledProviders([...toggledProviders.filter(({ id }) => id !== provider.id), provider]);
    onChange(toggleValue(selectedIds, provider.id));
  }

  function renderRows(suggestions: ProviderLine[]) {
    const retained = toggledProviders.filter(
      ({ id }) => selectedIds.includes(id) && !suggestions.some((other) => other.id === id),
    );
    const providers = [...retained, ...suggestions].filter(({ user }) => user.id !== userId);
    if (providers.length === 0) {
      return <Text color="textMuted">{search ? tCommon('noResults') : t('noProviders')}</Text>;
    }
    return (
      <ListGroup>
        {providers.map((provider) => (
          <ListRow
            key={provider.id}
            leading={<PersonAvatar person={provider.user} />}
            title={provider.user.name}
            subtitle={joinParts(
              provider.listingStatus === 'vetted' && t('vetted'),
              formatCategories(provider.categories),
            )}
            isMultiple
            isChecked={selectedIds.includes(provider.id)}
            onPress={() => toggleProvider(provider)}
          >
            <RatingLine {...provider} />
          </ListRow>
        ))}
      </ListGroup>
    );
  }

  return (
    <Column>
      <Field
        label={tQuote('recipients')}
        hint={tQuote('recipientsHint')}
        error={error && tQuote('recipientsInvalid')}
      >
        <SearchField label={t('findProvider')} onChangeText={onChangeText} />
      </Field>
      <QueryBoundary query={query}>{({ items }) => renderRows(items)}</QueryBoundary>
    </Column>
  );
}
