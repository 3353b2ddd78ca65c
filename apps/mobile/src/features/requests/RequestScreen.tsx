import {
  type RequestDetail,
  useAddRequestComment,
  useGetRequest,
  useListRequestEventsInfinite,
} from '@varanda/api';
import { Section } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { CommentBar } from '@/components/CommentBar';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { showSuccessToast } from '@/components/toast';
import { PAGED } from '@/data/queryClient';
import { t } from './messages';
import { RequestSummary } from './RequestSummary';
import { TimelineEntry } from './TimelineEntry';

function RequestDetails({ request }: { request: RequestDetail }) {
  const events = useListRequestEventsInfinite(request.id, {}, PAGED);
  const addComment = useAddRequestComment({
    mutation: { onSuccess: () => showSuccessToast(t('commentSent')) },
  });
  return (
    <ScreenFrame
      title={t(`${request.category}_category`)}
      footer={
        <CommentBar
          label={t('writeComment')}
          mutation={addComment}
          onSend={(text, onSuccess) =>
            addComment.mutate({ requestId: request.id, data: { text } }, { onSuccess })
          }
        />
      }
    >
      <PagedList
        query={events}
        header={
          <>
            <RequestSummary request={request} />
            <Section title={t('timeline')} />
          </>
        }
        renderItem={(event) => <TimelineEntry event={event} />}
        empty={{ icon: 'flag', title: t('event_filing') }}
      />
    </ScreenFrame>
  );
}

export function RequestScreen() {
  const query = useGetRequest(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('request')} query={query} skeleton="summary">
      {(request) => <RequestDetails request={request} />}
    </QueryScreen>
  );
}
