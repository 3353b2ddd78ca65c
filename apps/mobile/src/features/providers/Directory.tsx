import { type ProviderCategory, useListProvidersInfinite } from '@varanda/api';
import { ChipGroup, type EmptyStateProps, type Option, SearchField } from '@varanda/ui';
import { useState } from 'react';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { CATEGORY_OPTIONS } from './display';
import { t } from './messages';
import { DirectoryCard } from './ProviderCards';

type Filter = ProviderCategory | 'hidden' | undefined;

const FILTERS: Option<Filter>[] = [
  { value: undefined, label: tCommon('all') },
  ...CATEGORY_OPTIONS,
];
const HIDDEN_FILTER: Option<Filter> = {
  value: 'hidden',
  label: t('hiddenFilter'),
  icon: 'eye-off',
};

export function Directory() {
  const { id, city, isManager } = useCondo();
  const [search, onChangeText] = useSearch();
  const [filter, setFilter] = useState<Filter>();
  const parameters = filter === 'hidden' ? { search, hidden: true } : { search, category: filter };
  const query = useListProvidersInfinite(id, parameters, PAGED);
  const empty: EmptyStateProps =
    filter === 'hidden'
      ? { icon: 'eye-off', title: t('noHidden') }
      : { icon: 'hammer', title: t('noProviders'), text: t('noProvidersText', { city }) };
  return (
    <PagedList
      query={query}
      layout="cards"
      header={
        <>
          <SearchField label={t('findProvider')} onChangeText={onChangeText} />
          <ChipGroup
            options={isManager ? [...FILTERS, HIDDEN_FILTER] : FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderItem={(provider) => <DirectoryCard provider={provider} />}
      empty={search ? NO_SEARCH_RESULTS : empty}
    />
  );
}
