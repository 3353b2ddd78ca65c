import {
  type ManagerOverview,
  type OverviewTaskKind,
  type SetupStep,
  type SetupStepKind,
  useGetOverview,
} from '@varanda/api';
import {
  Badge,
  Callout,
  type IconName,
  ListGroup,
  ListRow,
  ProgressBar,
  Section,
  Text,
  type Tone,
} from '@varanda/ui';
import { router } from 'expo-router';
import { shiftMonth } from '@/components/MonthStepper';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { MonthSummaryCard } from './MonthSummaryCard';
import { t, tStep, tTask } from './messages';

type Destination = [route: string, icon: IconName, tone: Tone];

const STEP_DESTINATIONS: Record<SetupStepKind, Destination> = {
  residents: ['/invite', 'qr-code', 'info'],
  notice: ['/notices/new', 'megaphone', 'primary'],
  fee: ['/fees/new', 'receipt', 'success'],
  late_fees: ['/late-fees', 'alarm', 'warning'],
  expense: ['/expenses/new', 'cash', 'info'],
  budget: ['/spending/budget', 'pie-chart', 'primary'],
  amenity: ['/amenities/new', 'calendar', 'success'],
};

function getTaskDestinations(reportMonth: string): Record<OverviewTaskKind, Destination> {
  return {
    fee: ['/fees/new', 'receipt', 'warning'],
    members: ['/members?status=pending', 'person-add', 'success'],
    bookings: ['/bookings/approvals', 'calendar', 'info'],
    requests: ['/requests', 'construct', 'primary'],
    reported_posts: ['/moderation', 'flag', 'warning'],
    questions: ['/expenses?withOpenQuestion=true', 'help-circle', 'info'],
    expense_drafts: ['/expenses/drafts', 'repeat', 'neutral'],
    report: [`/reports/${reportMonth}`, 'document-text', 'info'],
    overdue_units: ['/overdue', 'alarm', 'danger'],
    alerts: ['/savings/alerts', 'trending-up', 'success'],
  };
}

function Tasks({ month, tasks }: Pick<ManagerOverview, 'month' | 'tasks'>) {
  if (tasks.length === 0) return <Callout tone="success" text={t('allDone')} />;
  const reportMonth = shiftMonth(month, -1);
  const destinations = getTaskDestinations(reportMonth);
  return (
    <ListGroup>
      {tasks.map(({ kind, count }) => {
        const [route, icon, tone] = destinations[kind];
        return (
          <ListRow
            key={kind}
            title={tTask(kind, { count, month: formatDate(reportMonth, 'month') })}
            icon={icon}
            tone={tone}
            // Requests is a tab, which is already open below this screen.
            onPress={() => (kind === 'requests' ? router.dismissTo(route) : router.push(route))}
          />
        );
      })}
    </ListGroup>
  );
}

function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <Section title={t('setup')}>
      <Text variant="caption" color="textMuted">
        {t('setupProgress', { done: doneCount, total: steps.length })}
      </Text>
      <ProgressBar ratio={doneCount / steps.length} color="success" />
      <ListGroup>
        {steps.map(({ kind, isDone }) => {
          const [route, icon, tone] = STEP_DESTINATIONS[kind];
          return (
            <ListRow
              key={kind}
              title={tStep(kind)}
              icon={icon}
              tone={isDone ? 'neutral' : tone}
              trailing={isDone && <Badge tone="success" icon="checkmark" label={t('stepDone')} />}
              onPress={isDone ? undefined : () => router.push(route)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function OverviewScreen() {
  const { id, name } = useCondo();
  const query = useGetOverview(id);
  return (
    <Screen title={name}>
      <QueryBoundary query={query} skeleton="cards">
        {({ month, condo, tasks, setupSteps }) => (
          <>
            <MonthSummaryCard month={month} figures={condo} />
            <Section title={t('needsAction')}>
              <Tasks month={month} tasks={tasks} />
            </Section>
            <SetupChecklist steps={setupSteps} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
