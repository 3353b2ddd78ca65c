import { useCreatePost } from '@varanda/api';
import { createPostBodyTextMax } from '@varanda/api/validation';
import { Column, Row, Text, TextField } from '@varanda/ui';
import { AttachmentField, type UploadedFile } from '@/components/files/AttachmentField';
import { PersonAvatar } from '@/components/PersonAvatar';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { useStoredState } from '@/data/useStoredState';
import { formatNumber } from '@/i18n/format';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { PollEditor } from './PollEditor';

interface Draft {
  text: string;
  photos: UploadedFile[];
  pollOptions: string[];
}

const EMPTY_DRAFT: Draft = { text: '', photos: [], pollOptions: [] };

function AudienceLine() {
  const { profile } = useAccount();
  return (
    <Row>
      <PersonAvatar person={profile} />
      <Column gap="none" fill>
        <Text variant="label">{profile.name}</Text>
        <Text variant="caption" color="textMuted">
          {t('audience', { condo: useCondo().name })}
        </Text>
      </Column>
    </Row>
  );
}

/** The draft is stored on every change, so leaving needs no confirmation. */
export function ComposerScreen() {
  const condoId = useCondo().id;
  const [draft, setDraft, isLoaded] = useStoredState(`varanda.draft.${condoId}`, EMPTY_DRAFT);
  const create = useCreatePost({ mutation: { onSuccess: () => setDraft(EMPTY_DRAFT) } });

  const text = draft.text.trim();
  const pollOptions = [
    ...new Set(draft.pollOptions.map((option) => option.trim()).filter(Boolean)),
  ];
  const photoIds = draft.photos.map(({ id }) => id);
  const isComplete =
    draft.pollOptions.length > 0 ? text && pollOptions.length > 1 : text || photoIds.length > 0;
  const isTooLong = text.length > createPostBodyTextMax;

  return (
    <Screen
      title={t('newPost')}
      isForm
      footer={
        <SubmitButton
          label={t('post')}
          mutation={create}
          disabled={!isComplete || isTooLong}
          onPress={() =>
            create.mutate({ condoId, data: { text, photoIds, pollOptions } }, { onSuccess: goBack })
          }
        />
      }
    >
      <AudienceLine />
      {isLoaded && (
        <>
          <Column gap="xs">
            <TextField
              label={t('postText')}
              value={draft.text}
              onChangeText={(value) => setDraft({ ...draft, text: value })}
              multiline
              numberOfLines={6}
              autoFocus
            />
            <Text
              variant="caption"
              color={isTooLong ? 'danger' : 'textMuted'}
              align="right"
              numeric
            >
              {formatNumber(text.length)} / {formatNumber(createPostBodyTextMax)}
            </Text>
          </Column>
          <AttachmentField
            label={t('photos')}
            hint={t('photosHint')}
            value={draft.photos}
            onChange={(photos) => setDraft({ ...draft, photos })}
          />
          <PollEditor
            options={draft.pollOptions}
            onChange={(options) => setDraft({ ...draft, pollOptions: options })}
          />
        </>
      )}
    </Screen>
  );
}
