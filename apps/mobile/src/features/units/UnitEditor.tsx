import { previewUnitFile, type UnitInput, type UnitPreview } from '@varanda/api';
import {
  Callout,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  SearchField,
  Skeleton,
  Text,
} from '@varanda/ui';
import { type ReactNode, useState } from 'react';
import { InlineError } from '@/components/errors';
import { useFileImport } from '@/components/files/transfers';
import { ImportProblems } from '@/components/ImportProblems';
import { VirtualList } from '@/components/PagedList';
import { ActionMenu, useSheet } from '@/components/sheets';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { foldText, formatPercent } from '@/i18n/format';
import { tUnits as t } from './messages';
import { GenerateSheet, PasteSheet, UnitSheet } from './UnitSheets';
import type { UnitDrafts } from './useUnitDrafts';

const SEARCH_THRESHOLD = 12;

function getLabel({ block, number }: UnitInput): string {
  return block ? `${block}-${number}` : number;
}

/** A fraction that the server has not normalized yet is shown as typed. */
function formatFraction({ fraction }: UnitInput): string {
  return /^[01](\.\d+)?$/.test(fraction ?? '')
    ? formatPercent(Number(fraction), 4)
    : (fraction ?? '');
}

function PreviewStatus({ preview }: { preview: UnitPreview }) {
  if (preview.errors.length > 0) return <ImportProblems problems={preview.errors} />;
  if (!preview.originalSum)
    return <Callout tone="success" text={t(`source_${preview.fractionSource}`)} />;
  const sum = formatPercent(Number(preview.originalSum), 6);
  return <Callout tone="info" text={t('normalized', { sum })} />;
}

export function UnitEditor({ drafts, header }: { drafts: UnitDrafts; header: ReactNode }) {
  const { inputs, units, preview, changeUnits, applyPreview } = drafts;
  const generateSheet = useSheet();
  const pasteSheet = useSheet();
  const fileImport = useFileImport(previewUnitFile);
  const [search, onSearch] = useSearch();
  // An index of `inputs.length` stands for a new unit.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function importFile() {
    fileImport.mutate(undefined, {
      onSuccess: (result) => result?.errors.length === 0 && applyPreview(result),
    });
  }

  function replaceEditedUnit(index: number, ...replacement: UnitInput[]) {
    setEditedIndex(null);
    changeUnits([...inputs.slice(0, index), ...replacement, ...inputs.slice(index + 1)]);
  }

  const addUnit = () => setEditedIndex(inputs.length);
  const sources = [
    {
      label: t('generate'),
      text: t('generateText'),
      icon: 'business',
      tone: 'primary',
      onPress: generateSheet.open,
    },
    {
      label: t('importFile'),
      text: t('importFileText'),
      icon: 'document-attach',
      tone: 'success',
      onPress: importFile,
    },
    {
      label: t('paste'),
      text: t('pasteText'),
      icon: 'clipboard',
      tone: 'info',
      onPress: pasteSheet.open,
    },
  ] as const;
  const splitEqually = {
    label: t('splitEqually'),
    icon: 'pie-chart',
    onPress: () => changeUnits(inputs.map((unit) => ({ ...unit, fraction: null }))),
  } as const;

  return (
    <>
      <VirtualList
        items={[...units.entries()].filter(([, unit]) =>
          foldText(getLabel(unit)).includes(foldText(search)),
        )}
        getKey={([index]) => String(index)}
        header={
          <>
            {header}
            {units.length === 0 ? (
              <ListGroup>
                {sources.map(({ label, text, ...row }) => (
                  <ListRow key={label} title={label} subtitle={text} {...row} />
                ))}
                <ListRow
                  icon="create"
                  tone="warning"
                  title={t('addUnit')}
                  subtitle={t('addUnitText')}
                  onPress={addUnit}
                />
              </ListGroup>
            ) : (
              <Row gap="sm">
                <Text variant="heading" fill>
                  {tCommon('unitCount', { count: units.length })}
                </Text>
                <IconButton icon="add" label={t('addUnit')} onPress={addUnit} />
                <ActionMenu title={t('replaceList')} actions={[...sources, splitEqually]} />
              </Row>
            )}
            {fileImport.isPending && <Skeleton shape="rows" label={tCommon('loading')} />}
            <InlineError error={fileImport.error} />
            <ImportProblems problems={fileImport.data?.errors ?? []} />
            {preview && <PreviewStatus preview={preview} />}
            {(units.length > SEARCH_THRESHOLD || search !== '') && (
              <SearchField label={tCommon('findUnit')} onChangeText={onSearch} />
            )}
          </>
        }
        renderItem={([index, unit]) => (
          <ListRow
            title={getLabel(unit)}
            value={formatFraction(unit)}
            isTrailingFixed
            onPress={() => setEditedIndex(index)}
          />
        )}
      />
      <GenerateSheet {...generateSheet} onUnits={changeUnits} />
      <PasteSheet {...pasteSheet} onPreview={applyPreview} />
      {editedIndex !== null && (
        <UnitSheet
          unit={inputs[editedIndex] ?? { block: inputs.at(-1)?.block ?? '', number: '' }}
          onSave={(unit) => replaceEditedUnit(editedIndex, unit)}
          onRemove={inputs[editedIndex] && (() => replaceEditedUnit(editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
