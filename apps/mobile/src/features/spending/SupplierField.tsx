import { keepPreviousData } from '@tanstack/react-query';
import { type SupplierSuggestion, useSuggestSuppliers } from '@varanda/api';
import { ChipGroup, Column, TextField } from '@varanda/ui';
import { useEffect, useEffectEvent } from 'react';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { foldText } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { CATEGORY_ICONS } from './categories';
import { tForm } from './formMessages';

interface SupplierFieldProps {
  value: string | undefined;
  error?: string;
  onChange: (supplier: string) => void;
  /** The supplier was picked or typed in full, and has an earlier expense. */
  onMatch: (lastExpense: SupplierSuggestion) => void;
}

export function SupplierField({ value = '', error, onChange, onMatch }: SupplierFieldProps) {
  const [search, changeSearch] = useSearch();
  const options = { query: { placeholderData: keepPreviousData } };
  const query = useSuggestSuppliers(useCondo().id, { search: search.slice(0, 120) }, options);
  const suggestions = query.data?.items ?? [];
  const match = suggestions.find(({ supplier }) => foldText(supplier) === foldText(value));
  const reportMatch = useEffectEvent(onMatch);

  useEffect(() => {
    if (match) reportMatch(match);
  }, [match]);

  function changeSupplier(text: string) {
    onChange(text);
    changeSearch(text);
  }

  return (
    <Column gap="sm">
      <TextField
        label={tForm('supplier')}
        placeholder={tCommon('optional')}
        autoCapitalize="words"
        value={value}
        error={error}
        onChangeText={changeSupplier}
      />
      {!match && suggestions.length > 0 && (search !== '' || value === '') && (
        <ChipGroup
          options={suggestions.map(({ supplier, category }) => ({
            value: supplier,
            label: supplier,
            icon: CATEGORY_ICONS[category],
          }))}
          value={value}
          onChange={changeSupplier}
        />
      )}
    </Column>
  );
}
