import {
  type IdeaLine,
  useDeclineSavingIdea,
  useListSavingIdeasInfinite,
  useSupportSavingIdea,
} from '@varanda/api';
import { Badge, Button, Callout, Card, Column, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { NoteSheet } from '@/components/NoteSheet';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ActionMenu, useSheet } from '@/components/sheets';
import { useIsOnline } from '@/data/connectivity';
import { PAGED } from '@/data/queryClient';
import { Byline } from '@/features/spending/Byline';
import { getCategoryLabel, getCategoryTile } from '@/features/spending/categories';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

function IdeaDecision({ idea: { id: ideaId, title, category } }: { idea: IdeaLine }) {
  const sheet = useSheet();
  const decline = useDeclineSavingIdea({ mutation: { onSuccess: sheet.onClose } });
  return (
    <>
      <ActionMenu
        plain
        title={title}
        actions={[
          {
            icon: 'checkmark-circle',
            label: t('adopt'),
            onPress: () =>
              router.push({ pathname: '/savings/measure', params: { ideaId, title, category } }),
          },
          { icon: 'close-circle', label: t('decline'), onPress: sheet.open },
        ]}
      />
      <NoteSheet
        {...sheet}
        title={t('decline')}
        noteLabel={t('publicNote')}
        confirmLabel={t('decline')}
        mutation={decline}
        onConfirm={(note) => decline.mutate({ ideaId, data: { note } })}
      />
    </>
  );
}

function IdeaCard({ idea }: { idea: IdeaLine }) {
  const { isManager } = useCondo();
  const isOnline = useIsOnline();
  const support = useSupportSavingIdea();
  const { status, isSupported, initiativeId } = idea;
  return (
    <Card gap="sm">
      <Row>
        <Column fill>
          <Byline person={idea.author} timestamp={idea.createdAt} />
        </Column>
        {status === 'proposed' && isManager && <IdeaDecision idea={idea} />}
      </Row>
      <Text variant="subheading">{idea.title}</Text>
      {idea.text ? <Text color="textMuted">{idea.text}</Text> : null}
      {status === 'adopted' && <Callout tone="success" text={t('adopted')} />}
      {idea.decisionNote && <Callout title={t('declined')} text={idea.decisionNote} />}
      <Row justify="space-between" wrap>
        <Badge {...getCategoryTile(idea.category)} label={getCategoryLabel(idea.category)} />
        {initiativeId ? (
          <Button
            compact
            variant="soft"
            label={t('seeResult')}
            onPress={() => router.push(`/savings/initiatives/${initiativeId}`)}
          />
        ) : (
          <Button
            compact
            variant={isSupported ? 'soft' : 'secondary'}
            icon={isSupported ? 'thumbs-up' : 'thumbs-up-outline'}
            label={t(isSupported ? 'supported' : 'support', { count: idea.supportCount })}
            isBusy={support.isPending}
            disabled={!isOnline}
            onPress={() => support.mutate({ ideaId: idea.id, data: { isSupported: !isSupported } })}
          />
        )}
      </Row>
    </Card>
  );
}

export function IdeasScreen() {
  const query = useListSavingIdeasInfinite(useCondo().id, {}, PAGED);
  return (
    <ScreenFrame
      title={t('ideas')}
      footer={
        <Button
          icon="bulb"
          label={t('proposeIdea')}
          onPress={() => router.push('/savings/new-idea')}
        />
      }
    >
      <PagedList
        query={query}
        layout="cards"
        renderItem={(idea) => <IdeaCard key={idea.id} idea={idea} />}
        empty={{ icon: 'bulb', title: t('noIdeas'), text: t('noIdeasText') }}
      />
    </ScreenFrame>
  );
}
