import {
  type ReportedPost,
  useDismissPostReports,
  useListReportedPostsInfinite,
} from '@varanda/api';
import { Badge, Button, Card, Row, Text } from '@varanda/ui';
import { PhotoGrid } from '@/components/files/PhotoGrid';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { AuthorLine } from './AuthorLine';
import { t } from './messages';
import { DeletePostSheet } from './PostMenu';

function ReportedPostCard({ post }: { post: ReportedPost }) {
  const deleteSheet = useSheet();
  const dismiss = useDismissPostReports();
  const countReports = (reason: string) =>
    post.reportReasons.filter((other) => other === reason).length;
  return (
    <Card>
      <Row gap="sm" wrap>
        {[...new Set(post.reportReasons)].map((reason) => (
          <Badge
            key={reason}
            tone="warning"
            icon="flag"
            label={`${t(reason)} · ${countReports(reason)}`}
          />
        ))}
      </Row>
      <AuthorLine item={post} />
      <Text>{[post.text, ...post.pollOptions].join('\n')}</Text>
      <PhotoGrid photos={post.photos} />
      <Row align="flex-end" stack>
        <SubmitButton
          fill
          compact
          variant="secondary"
          label={t('keep')}
          mutation={dismiss}
          onPress={() => dismiss.mutate({ postId: post.id })}
        />
        <Button
          fill
          compact
          variant="danger"
          icon="trash"
          label={tCommon('delete')}
          onPress={deleteSheet.open}
        />
      </Row>
      <DeletePostSheet {...deleteSheet} postId={post.id} />
    </Card>
  );
}

export function ModerationScreen() {
  const query = useListReportedPostsInfinite(useCondo().id, undefined, PAGED);
  return (
    <ScreenFrame title={t('moderation')}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(post) => <ReportedPostCard key={post.id} post={post} />}
        empty={{
          icon: 'shield-checkmark',
          tone: 'success',
          title: t('noReports'),
          text: t('noReportsText'),
        }}
      />
    </ScreenFrame>
  );
}
