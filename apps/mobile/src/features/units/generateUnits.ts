import type { UnitInput } from '@varanda/api';

export interface BuildingShape {
  /** Comma-separated block names; empty for a single building. */
  blocks: string;
  floorCount: number;
  unitsPerFloor: number;
}

export function splitBlocks(blocks: string): string[] {
  const names = blocks
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.length > 0 ? [...new Set(names)] : [''];
}

/** Numbers units by floor and door: 101, 102, ... 1001. */
export function generateUnits({ blocks, floorCount, unitsPerFloor }: BuildingShape): UnitInput[] {
  return splitBlocks(blocks).flatMap((block) =>
    Array.from({ length: floorCount * unitsPerFloor }, (_, index) => {
      const floor = Math.floor(index / unitsPerFloor) + 1;
      return { block, number: String(floor * 100 + (index % unitsPerFloor) + 1) };
    }),
  );
}
