import {
  type AmenityBlockLine,
  useDeleteAmenityBlock,
  useListAmenityBlocksInfinite,
} from '@varanda/api';
import { Button, ListRow } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function BlockRow({ block }: { block: AmenityBlockLine }) {
  const { timeZone } = useCondo();
  const sheet = useSheet();
  const remove = useDeleteAmenityBlock({ mutation: { onSuccess: sheet.onClose } });
  const bounds = [block.start, block.end].map((bound) => formatDate(bound, 'dayTime', timeZone));
  return (
    <>
      <ListRow
        icon="construct"
        tone="warning"
        title={block.reason}
        subtitle={bounds.join(' – ')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title={block.reason}
        text={t('removeBlockText')}
        confirmLabel={t('removeBlock')}
        mutation={remove}
        onConfirm={() => remove.mutate({ blockId: block.id })}
      />
    </>
  );
}

export function BlocksScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListAmenityBlocksInfinite(id, {}, PAGED);
  return (
    <ScreenFrame
      title={t('blocks')}
      footer={
        <Button label={t('addBlock')} onPress={() => router.push(`/amenities/${id}/new-block`)} />
      }
    >
      <PagedList
        query={query}
        renderItem={(block) => <BlockRow key={block.id} block={block} />}
        empty={{ icon: 'construct', title: t('noBlocks'), text: t('noBlocksText') }}
      />
    </ScreenFrame>
  );
}
