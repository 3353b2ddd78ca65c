import { Avatar, Badge, Button, Callout, Card, ListRow, ProgressBar, Text } from '@varanda/ui';
import { VirtualList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { tCommon } from '@/i18n/common';
import { tBulk } from './messages';
import type { BulkRun, CondoResult } from './useBulkRun';

interface BulkProgressProps {
  title: string;
  kind: 'fees' | 'reports';
  run: BulkRun;
}

function ResultBadge({ kind, result }: Pick<BulkProgressProps, 'kind'> & { result?: CondoResult }) {
  if (!result) return <Badge label={tBulk('waiting')} />;
  if (result.outcome === 'failed') return <Badge tone="danger" label={tBulk('failed')} />;
  const tone = result.outcome === 'done' ? 'success' : 'info';
  return <Badge tone={tone} icon="checkmark" label={tBulk(`${kind}_${result.outcome}`)} />;
}

export function BulkProgress({ title, kind, run: { mutation, results } }: BulkProgressProps) {
  const { variables: job, isPending } = mutation;
  if (!job) return null;
  const { targets } = job;
  const failed = targets.filter(({ condoId }) => results[condoId]?.outcome === 'failed');
  const doneCount = Object.keys(results).length - failed.length;
  const canRetry = !isPending && failed.length > 0;
  return (
    <ScreenFrame
      title={title}
      footer={
        <>
          {canRetry && (
            <SubmitButton
              label={tCommon('retry')}
              mutation={mutation}
              onPress={() => mutation.mutate(job)}
            />
          )}
          <Button
            variant={canRetry ? 'plain' : 'primary'}
            label={tCommon('done')}
            isBusy={isPending}
            onPress={goBack}
          />
        </>
      }
    >
      <VirtualList
        items={[...failed, ...targets.filter((target) => !failed.includes(target))]}
        getKey={({ condoId }) => condoId}
        renderItem={({ condoId, name }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={results[condoId]?.errorText}
            trailing={<ResultBadge kind={kind} result={results[condoId]} />}
          />
        )}
        header={
          <>
            <Card variant="summary" gap="xs">
              <Text variant="caption" color="onSummaryMuted">
                {tBulk(isPending ? 'running' : `${kind}_finished`)}
              </Text>
              <Text aria-live="polite" variant="amount" color="onSummary" numeric>
                {tBulk('progress', { done: doneCount, total: targets.length })}
              </Text>
              <ProgressBar
                ratio={doneCount / targets.length}
                color="summaryAccent"
                trackColor="summaryTrack"
              />
            </Card>
            {canRetry && (
              <Callout
                tone="warning"
                title={tBulk('failedCount', { count: failed.length })}
                text={tBulk(`${kind}_retryText`)}
              />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
