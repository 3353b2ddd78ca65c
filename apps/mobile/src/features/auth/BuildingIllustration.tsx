import { useColors } from '@varanda/ui';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const BALCONIES = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => ({ row, column })));

/** A façade of arched balconies, some of them lit. */
export function BuildingIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={248} viewBox="0 0 320 248">
        <Circle cx={262} cy={52} r={36} fill={colors.chart3} />
        <Rect x={6} y={104} width={70} height={140} rx={14} fill={colors.infoTint} />
        <Rect x={240} y={128} width={74} height={116} rx={14} fill={colors.primaryTint} />
        <Path d="M62 244V36a24 24 0 0 1 24-24h148a24 24 0 0 1 24 24v208z" fill={colors.primary} />
        {BALCONIES.map(({ row, column }) => (
          <G key={`${row}${column}`} transform={`translate(${82 + column * 58} ${32 + row * 68})`}>
            <Path
              d="M0 52V20a20 20 0 0 1 40 0v32z"
              fill={(row + column * 2) % 3 === 1 ? colors.chart3 : colors.summary}
            />
            <Path
              d="M-4 34h48M-4 52h48M2 34v18M14 34v18M26 34v18M38 34v18"
              stroke={colors.onSummary}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        ))}
        <Circle cx={46} cy={210} r={26} fill={colors.savings} />
        <Circle cx={24} cy={224} r={18} fill={colors.summaryAccent} />
        <Circle cx={276} cy={220} r={22} fill={colors.summaryAccent} />
        <Rect x={0} y={238} width={320} height={8} rx={4} fill={colors.border} />
      </Svg>
    </View>
  );
}
