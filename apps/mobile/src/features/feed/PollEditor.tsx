import {
  createPostBodyPollOptionsItemMax,
  createPostBodyPollOptionsMax,
} from '@varanda/api/validation';
import { Button, Field, Input, Row } from '@varanda/ui';
import { t } from './messages';

interface PollEditorProps {
  /** Empty while the post has no poll. */
  options: string[];
  onChange: (options: string[]) => void;
}

export function PollEditor({ options, onChange }: PollEditorProps) {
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
            onChange(options.map((option, other) => (other === index ? text : option)))
          }
        />
      ))}
      <Row gap="sm" stack>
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
