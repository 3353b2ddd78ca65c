import {
  type FeedPost,
  ReportReason,
  useDeletePost,
  useReportPost,
  useSetNoticePin,
} from '@varanda/api';
import { ChipGroup } from '@varanda/ui';
import { useState } from 'react';
import { ActionMenu, ConfirmSheet, type SheetState, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { t } from './messages';

const REASONS = Object.values(ReportReason).map((value) => ({ value, label: t(value) }));

type PostSheetProps = SheetState & { postId: string };

export function DeletePostSheet({ postId, ...sheet }: PostSheetProps) {
  const deletePost = useDeletePost({ mutation: { onSuccess: sheet.onClose } });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('deletePost')}
      text={t('deleteText')}
      confirmLabel={tCommon('delete')}
      isDestructive
      mutation={deletePost}
      onConfirm={() => deletePost.mutate({ postId })}
    />
  );
}

function ReportSheet({ postId, ...sheet }: PostSheetProps) {
  const [reason, setReason] = useState<ReportReason>('offensive');
  const report = useReportPost({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('reported'));
      },
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('report')}
      text={t('reportText')}
      confirmLabel={t('report')}
      mutation={report}
      onConfirm={() => report.mutate({ postId, data: { reason } })}
    >
      <ChipGroup wrap options={REASONS} value={reason} onChange={setReason} />
    </ConfirmSheet>
  );
}

export function PostMenu({ post, plain }: { post: FeedPost; plain?: boolean }) {
  const { isManager } = useCondo();
  const isAuthor = useAccount().profile.id === post.author.id;
  const deleteSheet = useSheet();
  const reportSheet = useSheet();
  const pin = useSetNoticePin();
  const togglePin = () => pin.mutate({ postId: post.id, data: { pinned: !post.pinned } });
  return (
    <>
      <ActionMenu
        plain={plain}
        title={t(post.isNotice ? 'notice' : 'postTitle')}
        actions={[
          isManager &&
            post.isNotice && {
              label: t(post.pinned ? 'unpin' : 'pin'),
              icon: 'pin',
              onPress: togglePin,
            },
          !isAuthor &&
            !isManager &&
            !post.isNotice && { label: t('report'), icon: 'flag', onPress: reportSheet.open },
          (isAuthor || isManager) && {
            label: tCommon('delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      {deleteSheet.isOpen && <DeletePostSheet {...deleteSheet} postId={post.id} />}
      {reportSheet.isOpen && <ReportSheet {...reportSheet} postId={post.id} />}
    </>
  );
}
