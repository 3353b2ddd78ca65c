import type { Photo } from '@varanda/api';
import {
  Button,
  createStyles,
  Field,
  type FieldProps,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  radius,
  spacing,
  Text,
} from '@varanda/ui';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { InlineError } from '../errors';
import { type Binding, useField } from '../form/fields';
import { getThumbnailSource } from './sources';
import { useAttachmentUpload } from './transfers';

/** A `Photo`, or an `Attachment`, which may be a PDF. */
export type UploadedFile = Photo & { name?: string; contentType?: string };

interface AttachmentOptions extends FieldProps {
  maxCount?: number;
  allowPdf?: boolean;
}

export function isPdf(file: UploadedFile): boolean {
  return file.contentType === 'application/pdf';
}

function Thumbnail({
  file,
  label,
  onRemove,
}: {
  file: UploadedFile;
  label: string;
  onRemove(): void;
}) {
  const styles = useStyles();
  return (
    <View>
      {isPdf(file) ? (
        <View style={[styles.thumbnail, styles.document]}>
          <Icon name="document-text" size={26} color="primary" />
          <Text variant="caption" numberOfLines={1}>
            {file.name}
          </Text>
        </View>
      ) : (
        <Image source={getThumbnailSource(file)} alt={label} style={styles.thumbnail} />
      )}
      <View style={styles.remove}>
        <IconButton
          icon="close"
          label={tCommon('removeFile', { name: label })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

/** Photos and PDFs, uploaded as soon as they are picked. */
export function AttachmentField({
  value,
  onChange,
  maxCount = 4,
  allowPdf,
  ...field
}: AttachmentOptions & { value: UploadedFile[]; onChange: (files: UploadedFile[]) => void }) {
  // An upload outlives the render that started it, so it appends through the latest props.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });
  const { upload, error, progress } = useAttachmentUpload((file) => {
    latest.current.value = [...latest.current.value, file];
    latest.current.onChange(latest.current.value);
  });
  const isOnline = useIsOnline();
  const limit = maxCount - value.length;
  const sources = [
    { source: 'camera', label: tCommon('camera'), icon: 'camera-outline' },
    { source: 'gallery', label: tCommon('gallery'), icon: 'images-outline' },
    { source: 'pdf', label: 'PDF', icon: 'document-outline' },
  ] as const;

  return (
    <Field {...field}>
      {value.length > 0 && (
        <Row wrap>
          {value.map((file, index) => (
            <Thumbnail
              key={file.id}
              file={file}
              label={tCommon('photo', { number: index + 1 })}
              onRemove={() => onChange(value.filter(({ id }) => id !== file.id))}
            />
          ))}
        </Row>
      )}
      {progress !== null && <ProgressBar ratio={progress} label={tCommon('uploading')} />}
      <InlineError error={error} />
      {limit > 0 && (
        <Row gap="sm" stack>
          {sources.slice(0, allowPdf ? 3 : 2).map(({ source, ...button }) => (
            <Button
              key={source}
              {...button}
              variant="secondary"
              compact
              fill
              disabled={progress !== null || !isOnline}
              onPress={() => upload({ source, limit })}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

/** Binds uploads to a list of file ids, or to one nullable id when `maxCount` is 1. */
export function FormAttachments<Values extends FieldValues>(
  props: Binding<Values> & AttachmentOptions & { initialFiles?: UploadedFile[] },
) {
  const { control, name, initialFiles = [], ...options } = props;
  const { onChange, error } = useField({ control, name });
  const [files, setFiles] = useState(initialFiles);

  function changeFiles(changed: UploadedFile[]) {
    const ids = changed.map(({ id }) => id);
    setFiles(changed);
    onChange(options.maxCount === 1 ? (ids[0] ?? null) : ids);
  }

  return <AttachmentField {...options} value={files} onChange={changeFiles} error={error} />;
}

const useStyles = createStyles((colors) => ({
  thumbnail: { width: 96, height: 96, borderRadius: radius.input },
  document: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  remove: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
}));
