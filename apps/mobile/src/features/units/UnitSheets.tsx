import { type UnitInput, type UnitPreview, usePreviewPastedUnits } from '@varanda/api';
import { PreviewPastedUnitsBody, previewUnitListBodyUnitsMax } from '@varanda/api/validation';
import { Button, Column, Row } from '@varanda/ui';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormInteger, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { ImportProblems } from '@/components/ImportProblems';
import { AppSheet, ConfirmSheet, type SheetState } from '@/components/sheets';
import { SKIP_REFETCH } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { generateUnits, splitBlocks } from './generateUnits';
import { tUnits as t } from './messages';

const ShapeForm = z
  .object({ blocks: z.string(), floorCount: z.int().min(1), unitsPerFloor: z.int().min(1).max(99) })
  .refine(
    ({ blocks, floorCount, unitsPerFloor }) =>
      splitBlocks(blocks).length * floorCount * unitsPerFloor <= previewUnitListBodyUnitsMax,
    { path: ['floorCount'], error: tCommon('fieldTooLarge') },
  );

const UnitForm = z.object({
  block: z.string().max(40),
  number: z.string().min(1).max(40),
  fraction: z.string().max(40).nullable(),
});

export function GenerateSheet({
  onUnits,
  ...sheet
}: SheetState & { onUnits: (units: UnitInput[]) => void }) {
  const { control, handleSubmit } = useAppForm(ShapeForm, { blocks: '' });
  const submit = handleSubmit((shape) => {
    onUnits(generateUnits(shape));
    sheet.onClose();
  });
  return (
    <AppSheet {...sheet} title={t('generate')}>
      <FormText
        control={control}
        name="blocks"
        label={t('blocks')}
        hint={t('blocksHint')}
        placeholder="A, B"
      />
      <Row align="flex-start" stack>
        <Column fill>
          <FormInteger control={control} name="floorCount" label={t('floors')} />
        </Column>
        <Column fill>
          <FormInteger control={control} name="unitsPerFloor" label={t('unitsPerFloor')} />
        </Column>
      </Row>
      <Button label={t('useList')} onPress={submit} />
    </AppSheet>
  );
}

export function PasteSheet({
  onPreview,
  ...sheet
}: SheetState & { onPreview: (preview: UnitPreview) => void }) {
  const { control, handleSubmit } = useAppForm(PreviewPastedUnitsBody, { text: '' });
  const preview = usePreviewPastedUnits(SKIP_REFETCH);

  function acceptPreview(result: UnitPreview) {
    if (result.errors.length > 0) return;
    onPreview(result);
    sheet.onClose();
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('paste')}
      confirmLabel={t('useList')}
      mutation={preview}
      onConfirm={handleSubmit((data) => preview.mutate({ data }, { onSuccess: acceptPreview }))}
    >
      <FormText
        control={control}
        name="text"
        label={t('pasteLabel')}
        placeholder={'A-101\nA-102\nB-101'}
        multiline
        style={styles.pastedText}
        autoCorrect={false}
      />
      <ImportProblems problems={preview.data?.errors ?? []} />
    </ConfirmSheet>
  );
}

interface UnitSheetProps {
  unit: UnitInput;
  onSave: (unit: UnitInput) => void;
  /** Absent for a new unit. */
  onRemove?: () => void;
  onClose: () => void;
}

export function UnitSheet({ unit, onSave, onRemove, onClose }: UnitSheetProps) {
  const { control, handleSubmit } = useAppForm(UnitForm, { block: '', fraction: null, ...unit });
  return (
    <AppSheet isOpen title={t(onRemove ? 'editUnit' : 'addUnit')} onClose={onClose}>
      <Row align="flex-start" stack>
        <Column fill>
          <FormText control={control} name="block" label={t('block')} autoCapitalize="characters" />
        </Column>
        <Column fill>
          <FormText control={control} name="number" label={t('number')} />
        </Column>
      </Row>
      <FormText
        control={control}
        name="fraction"
        label={t('fraction')}
        hint={t('fractionHint')}
        keyboardType="numbers-and-punctuation"
        nullable
      />
      <Button
        label={tCommon('done')}
        onPress={handleSubmit((values) => onSave({ ...unit, ...values }))}
      />
      {onRemove && (
        <Button variant="danger" icon="trash" label={tCommon('remove')} onPress={onRemove} />
      )}
    </AppSheet>
  );
}

// A pasted list of thousands of units scrolls inside its box.
const styles = StyleSheet.create({ pastedText: { maxHeight: 200 } });
