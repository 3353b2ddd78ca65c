import {
  type PurchaseQuestionLine,
  useAnswerPurchaseQuestion,
  useAskPurchaseQuestion,
  useDeletePurchaseQuestion,
  useListPurchaseQuestionsInfinite,
} from '@varanda/api';
import { Badge, Button, Callout, Card, Column, Row, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { NoteSheet } from '@/components/NoteSheet';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { formatAge } from '@/i18n/format';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function QuestionCard({ question }: { question: PurchaseQuestionLine }) {
  const { id: questionId, author, answer } = question;
  const { isManager } = useCondo();
  const isAuthor = useAccount().profile.id === author.id;
  const answerSheet = useSheet();
  const deleteSheet = useSheet();
  const reply = useAnswerPurchaseQuestion({ mutation: { onSuccess: answerSheet.onClose } });
  const remove = useDeletePurchaseQuestion({ mutation: { onSuccess: deleteSheet.onClose } });
  return (
    <Card>
      <Row>
        <PersonAvatar person={author} />
        <Column gap="none" fill>
          <Text variant="label">{author.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(question.createdAt)}
          </Text>
        </Column>
        <ActionMenu
          plain
          title={t('questions')}
          actions={[
            isManager &&
              answer !== null && {
                label: t('changeAnswer'),
                icon: 'create',
                onPress: answerSheet.open,
              },
            (isManager || isAuthor) && {
              label: t('deleteQuestion'),
              icon: 'trash',
              isDestructive: true,
              onPress: deleteSheet.open,
            },
          ]}
        />
      </Row>
      <Text>{question.text}</Text>
      {answer && <Callout tone="info" icon="chatbubble" title={t('managerAnswer')} text={answer} />}
      {!answer && isManager && (
        <Button compact variant="soft" label={t('answer')} onPress={answerSheet.open} />
      )}
      {!answer && !isManager && (
        <Row>
          <Badge icon="time" label={t('awaitingAnswer')} />
        </Row>
      )}
      <NoteSheet
        {...answerSheet}
        title={t('answer')}
        text={question.text}
        noteLabel={t('yourAnswer')}
        initialNote={answer ?? ''}
        confirmLabel={tCommon('send')}
        mutation={reply}
        onConfirm={(text) => reply.mutate({ questionId, data: { text } })}
      />
      <ConfirmSheet
        {...deleteSheet}
        title={t('deleteQuestion')}
        text={question.text}
        confirmLabel={tCommon('delete')}
        isDestructive
        mutation={remove}
        onConfirm={() => remove.mutate({ questionId })}
      />
    </Card>
  );
}

export function QuestionsScreen() {
  const purchaseId = useLocalSearchParams<{ id: string }>().id;
  const query = useListPurchaseQuestionsInfinite(purchaseId, {}, PAGED);
  const sheet = useSheet();
  const ask = useAskPurchaseQuestion({ mutation: { onSuccess: sheet.onClose } });
  return (
    <ScreenFrame title={t('questions')} footer={<Button label={t('ask')} onPress={sheet.open} />}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(question) => <QuestionCard key={question.id} question={question} />}
        empty={{
          icon: 'chatbubbles',
          tone: 'info',
          title: t('noQuestions'),
          text: t('noQuestionsText'),
        }}
      />
      <NoteSheet
        {...sheet}
        title={t('ask')}
        noteLabel={t('yourQuestion')}
        confirmLabel={tCommon('send')}
        mutation={ask}
        onConfirm={(text) => ask.mutate({ purchaseId, data: { text } })}
      />
    </ScreenFrame>
  );
}
