import { useCreatePost } from '@varanda/api';
import {
  createPostBodyPollOptionsItemMax,
  createPostBodyPollOptionsMax,
  createPostBodyTextMax,
} from '@varanda/api/validation';
import { Button, Column, Field, Input, Row, Text, TextField } from '@varanda/ui';
import { AttachmentField, type UploadedFile } from '@/components/files/AttachmentField';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { useStoredState } from '@/data/useStoredState';
import { formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

interface Draft {
  text: string;
  photos: UploadedFile[];
  /** Empty while the post has no poll. */
  pollOptions: string[];
}

const EMPTY_DRAFT: Draft = { text: '', photos: [], pollOptions: [] };

function PollEditor({
  options,
  onChange,
}: {
  options: string[];
  onChange: (options: string[]) => void;
}) {
  if (options.length === 0) {
    return (
      <Button
        variant="secondary"
        icon="stats-chart"
        label={t('addPoll')}
        onPress={() => onChange(['', ''])}
      />
    );
  }
  const labels = options.map((_, index) => t('option', { number: index + 1 }));
  return (
    <Field label={t('poll')} hint={t('pollHint')}>
      {labels.map((label, index) => (
        <Input
          key={label}
          aria-label={label}
          placeholder={label}
          value={options[index]}
          maxLength={createPostBodyPollOptionsItemMax}
          onChangeText={(text) =>
            onChange(options.map((option, i) => (i === index ? text : option)))
          }
        />
      ))}
      <Row gap="sm">
        <Button fill compact variant="plain" label={t('removePoll')} onPress={() => onChange([])} />
        {options.length < createPostBodyPollOptionsMax && (
          <Button
            fill
            compact
            variant="soft"
            label={t('addOption')}
            onPress={() => onChange([...options, ''])}
          />
        )}
      </Row>
    </Field>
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
