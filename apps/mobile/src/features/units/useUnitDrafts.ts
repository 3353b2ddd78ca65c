import { type UnitInput, type UnitPreview, usePreviewUnitList } from '@varanda/api';
import { useState } from 'react';
import { SKIP_REFETCH } from '@/data/queryClient';

interface DraftState {
  /** What is sent to the server. Fractions are null while the shares are equal. */
  inputs: UnitInput[];
  /** The server's reading of `inputs`; undefined until they change. */
  preview?: UnitPreview;
}

/** A unit list being edited. The server validates, sorts and normalizes every change. */
export function useUnitDrafts(initialUnits: UnitInput[]) {
  const [{ inputs, preview }, setState] = useState<DraftState>({ inputs: initialUnits });
  const check = usePreviewUnitList(SKIP_REFETCH);

  function applyPreview(result: UnitPreview) {
    const isEqual = result.fractionSource === 'equal';
    const units = result.units.map((unit) => (isEqual ? { ...unit, fraction: null } : unit));
    setState({ inputs: units, preview: result });
  }

  // An invalid list is kept as typed, so that the user can correct it one unit at a time.
  function changeUnits(units: UnitInput[]) {
    setState({ inputs: units });
    if (units.length === 0) return;
    check.mutate(
      { data: { units } },
      {
        onSuccess: (result) =>
          result.errors.length > 0
            ? setState({ inputs: units, preview: result })
            : applyPreview(result),
      },
    );
  }

  const hasErrors = Boolean(preview?.errors.length);
  return {
    inputs,
    /** The rows to show. */
    units: preview && !hasErrors ? preview.units : inputs,
    preview,
    isValid: inputs.length > 0 && !hasErrors && !check.isPending,
    isChanged: inputs !== initialUnits,
    applyPreview,
    changeUnits,
  };
}

export type UnitDrafts = ReturnType<typeof useUnitDrafts>;
