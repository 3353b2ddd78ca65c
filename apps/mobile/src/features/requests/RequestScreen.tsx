import {
  type RequestDetail,
  useAddRequestComment,
  useGetRequest,
  useListRequestEventsInfinite,
} from '@varanda/api';
import { AddRequestCommentBody } from '@varanda/api/validation';
import { Section } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet, type SheetState, useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { t } from './messages';
import { RequestActions } from './RequestActions';
import { RequestSummary } from './RequestSummary';
import { TimelineEntry } from './TimelineEntry';

function CommentSheet({ requestId, ...sheet }: SheetState & { requestId: string }) {
  const { control, handleSubmit, reset } = useAppForm(AddRequestCommentBody, { text: '' });
  const comment = useAddRequestComment({
    mutation: {
      onSuccess() {
        sheet.onClose();
        reset();
      },
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('addComment')}
      confirmLabel={t('sendComment')}
      mutation={comment}
      onConfirm={handleSubmit((data) => comment.mutate({ requestId, data }))}
    >
      <FormText control={control} name="text" label={t('comment')} multiline autoFocus />
    </ConfirmSheet>
  );
}

function RequestDetails({ request }: { request: RequestDetail }) {
  const events = useListRequestEventsInfinite(request.id, {}, PAGED);
  const sheet = useSheet();
  const hasActions = request.canSupport || request.nextStatuses.length > 0;
  return (
    <ScreenFrame
      title={t(`${request.category}_category`)}
      footer={hasActions && <RequestActions request={request} />}
    >
      <PagedList
        query={events}
        header={
          <>
            <RequestSummary request={request} />
            <Section
              title={t('timeline')}
              action={{ label: t('addComment'), onPress: sheet.open }}
            />
          </>
        }
        renderItem={(event) => <TimelineEntry event={event} />}
        empty={{ icon: 'flag', title: t('event_filing') }}
      />
      <CommentSheet {...sheet} requestId={request.id} />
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
