import { useColors } from '@varanda/ui';
import { type MouseEvent, useState } from 'react';
import type { LocationMapProps } from '../src/platform/services';

const DEFAULT_CENTER = { latitude: -23.5505, longitude: -46.6333 };
const DEGREES_PER_PIXEL = 0.000005;

/** A schematic street map. It draws the same streets for every coordinate. */
export function PreviewLocationMap({ label, pin, center, onPick }: LocationMapProps) {
  const colors = useColors();
  const [origin] = useState(pin ?? center ?? DEFAULT_CENTER);

  function pickPoint({ currentTarget, clientX, clientY }: MouseEvent) {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onPick?.({
      latitude: origin.latitude - (clientY - y - height / 2) * DEGREES_PER_PIXEL,
      longitude: origin.longitude + (clientX - x - width / 2) * DEGREES_PER_PIXEL,
    });
  }

  return (
    <button
      type="button"
      aria-label={label}
      onClick={pickPoint}
      style={{ position: 'absolute', inset: 0, padding: 0, border: 0, background: colors.border }}
    >
      <svg aria-hidden="true" width="100%" height="100%">
        <svg aria-hidden="true" x="50%" y="50%" overflow="visible">
          <g transform="rotate(-12)">
            <rect x={-196} y={-130} width={120} height={176} fill={colors.successTint} />
            <rect x={84} y={56} width={260} height={110} fill={colors.infoTint} />
            <path
              d="M-50-44h40v76h-40zM4-44h56v32H4zM4 0h56v32H4zM100-44h70v76h-70zM-50 72H60v60H-50z"
              fill={colors.textMuted}
              opacity={0.18}
            />
            <path
              d="M-500 51H500M-70-62H500M-500-135H500M-500 170H500M-70-400V400M79-400V400M-200-400V400M200-400V51"
              fill="none"
              stroke={colors.surface}
              strokeWidth={12}
            />
          </g>
          {pin && (
            <path
              transform={`translate(${(pin.longitude - origin.longitude) / DEGREES_PER_PIXEL} ${(origin.latitude - pin.latitude) / DEGREES_PER_PIXEL})`}
              d="M0 0C-8-11-14-17-14-25a14 14 0 0 1 28 0C14-17 8-11 0 0zM0-30a5 5 0 1 0 0 10a5 5 0 1 0 0-10z"
              fill={colors.primary}
              fillRule="evenodd"
            />
          )}
        </svg>
      </svg>
    </button>
  );
}
