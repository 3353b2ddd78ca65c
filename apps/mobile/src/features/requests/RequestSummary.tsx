import { type RequestDetail, RequestStatus } from '@varanda/api';
import {
  Badge,
  Callout,
  Card,
  Column,
  IconTile,
  ListGroup,
  Row,
  StepIndicator,
  Text,
} from '@varanda/ui';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { formatAge, formatDate, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { AssigneeRow } from './AssigneeRow';
import { CATEGORY_TILES, getStatusBadge } from './display';
import { t } from './messages';
import { PinPreview } from './PinField';
import { RequestActions } from './RequestActions';
import { RequestExpenses } from './RequestExpenses';

const STATUSES = Object.values(RequestStatus);

export function RequestSummary({ request }: { request: RequestDetail }) {
  const { timeZone } = useCondo();
  const { unitLabel, supporterCount, autoCloseAt } = request;
  return (
    <>
      <StepIndicator step={STATUSES.indexOf(request.status) + 1} stepCount={STATUSES.length} />
      <Card>
        <Row>
          <IconTile {...CATEGORY_TILES[request.category]} size={48} />
          <Column gap="none" fill>
            <Text variant="subheading">{request.location}</Text>
            <Text variant="caption" color="textMuted">
              {joinParts(request.author.name, formatAge(request.createdAt))}
            </Text>
          </Column>
        </Row>
        <Row gap="xs" wrap>
          <Badge {...getStatusBadge(request.status)} />
          {unitLabel && <Badge icon="lock-closed" label={t('unit', { unit: unitLabel })} />}
          {supporterCount > 0 && (
            <Badge icon="people" label={t('supporterCount', { count: supporterCount })} />
          )}
        </Row>
        <Text selectable>{request.text}</Text>
      </Card>
      {autoCloseAt && (
        <Callout
          tone="success"
          icon="time"
          text={t('autoClose', { date: formatDate(autoCloseAt, 'day', timeZone) })}
        />
      )}
      <RequestActions request={request} />
      <PhotoGrid photos={request.photos} />
      {request.pin && <PinPreview pin={request.pin} />}
      <ListGroup>
        <AssigneeRow request={request} />
      </ListGroup>
      <RequestExpenses request={request} />
    </>
  );
}
