import { type RequestDetail, useAssignRequest, useListRequestAssignees } from '@varanda/api';
import { ListGroup, ListRow } from '@varanda/ui';
import { InlineError } from '@/components/errors';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { AppSheet, useSheet } from '@/components/sheets';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function AssigneeOptions({ request, onDone }: { request: RequestDetail; onDone: () => void }) {
  const query = useListRequestAssignees(request.id);
  const assign = useAssignRequest({ mutation: { onSuccess: onDone } });
  return (
    <QueryBoundary query={query}>
      {({ items }) => (
        <>
          <ListGroup>
            {[...items, null].map((person) => (
              <ListRow
                key={person?.id ?? 'unassigned'}
                icon="person-remove"
                tone="neutral"
                leading={person && <PersonAvatar person={person} />}
                title={person?.name ?? t('unassigned')}
                isChecked={person?.id === request.assignee?.id}
                onPress={() =>
                  assign.mutate({ requestId: request.id, data: { assigneeId: person?.id ?? null } })
                }
              />
            ))}
          </ListGroup>
          <InlineError error={assign.error} />
        </>
      )}
    </QueryBoundary>
  );
}

export function AssigneeRow({ request }: { request: RequestDetail }) {
  const sheet = useSheet();
  const { assignee } = request;
  return (
    <>
      <ListRow
        icon="person"
        tone="neutral"
        leading={assignee && <PersonAvatar person={assignee} />}
        title={t('assignee')}
        subtitle={assignee?.name ?? t('unassigned')}
        onPress={useCondo().isManager ? sheet.open : undefined}
      />
      <AppSheet {...sheet} title={t('assignee')}>
        <AssigneeOptions request={request} onDone={sheet.onClose} />
      </AppSheet>
    </>
  );
}
