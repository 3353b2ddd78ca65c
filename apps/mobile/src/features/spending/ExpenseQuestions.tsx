import {
  type ExpenseDetail,
  type ExpenseQuestionLine,
  useAnswerExpenseQuestion,
  useAskExpenseQuestion,
} from '@varanda/api';
import { Badge, Button, Card, Divider, Row, Section, Text } from '@varanda/ui';
import { NoteSheet } from '@/components/NoteSheet';
import { useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { Byline } from './Byline';
import { t } from './messages';

function QuestionCard({ question }: { question: ExpenseQuestionLine }) {
  const { isManager } = useCondo();
  const sheet = useSheet();
  const answer = useAnswerExpenseQuestion({ mutation: { onSuccess: sheet.onClose } });
  return (
    <Card gap="sm">
      <Byline person={question.author} timestamp={question.createdAt} />
      <Text variant="label">{question.text}</Text>
      {question.answerer ? (
        <>
          <Divider />
          <Byline person={question.answerer} />
          <Text>{question.answer}</Text>
        </>
      ) : (
        <Row justify="space-between" wrap>
          <Badge tone="warning" label={t('awaitingAnswer')} />
          {isManager && <Button compact variant="soft" label={t('answer')} onPress={sheet.open} />}
        </Row>
      )}
      <NoteSheet
        {...sheet}
        title={t('answer')}
        text={question.text}
        noteLabel={t('yourAnswer')}
        confirmLabel={tCommon('send')}
        mutation={answer}
        onConfirm={(note) => answer.mutate({ questionId: question.id, data: { note } })}
      />
    </Card>
  );
}

export function ExpenseQuestions({ expense }: { expense: ExpenseDetail }) {
  const sheet = useSheet();
  const ask = useAskExpenseQuestion({ mutation: { onSuccess: sheet.onClose } });
  return (
    <Section title={t('questions')}>
      {expense.questions.map((question) => (
        <QuestionCard key={question.id} question={question} />
      ))}
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('askQuestion')}
        onPress={sheet.open}
      />
      <NoteSheet
        {...sheet}
        title={t('askQuestion')}
        text={t('askText')}
        noteLabel={t('yourQuestion')}
        confirmLabel={tCommon('send')}
        mutation={ask}
        onConfirm={(note) => ask.mutate({ expenseId: expense.id, data: { note } })}
      />
    </Section>
  );
}
