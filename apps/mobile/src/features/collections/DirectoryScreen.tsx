import { type DirectoryUnit, useListUnitDirectoryInfinite } from '@varanda/api';
import { Badge, IconButton, ListRow, SearchField } from '@varanda/ui';
import { router } from 'expo-router';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { tUnits } from '@/features/units/messages';
import { formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function describeOccupants({ ownerNames, tenantNames }: DirectoryUnit): string {
  const tenants = tenantNames.length > 0 && t('tenants', { names: tenantNames.join(', ') });
  return [ownerNames.join(', '), tenants].filter(Boolean).join('\n');
}

export function DirectoryScreen() {
  const [search, onSearch] = useSearch();
  const query = useListUnitDirectoryInfinite(useCondo().id, { search }, PAGED);
  return (
    <ScreenFrame
      title={t('directory')}
      isWide
      actions={
        <IconButton
          icon="create-outline"
          label={tUnits('title')}
          onPress={() => router.push('/units/edit')}
        />
      }
    >
      <PagedList
        query={query}
        header={<SearchField label={t('findUnit')} onChangeText={onSearch} />}
        renderItem={(unit) => (
          <ListRow
            icon="home"
            tone={describeOccupants(unit) ? 'primary' : 'neutral'}
            title={unit.label}
            subtitle={describeOccupants(unit) || t('noOccupants')}
            trailing={
              unit.overdueCents > 0 && (
                <Badge tone="danger" label={formatRoundMoney(unit.overdueCents)} />
              )
            }
            onPress={() => router.push(`/units/${unit.id}`)}
          />
        )}
        empty={NO_SEARCH_RESULTS}
      />
    </ScreenFrame>
  );
}
