import { Text, type TextProps, typography } from '@varanda/ui';

/** Captures what `formatMoney` and `formatRoundMoney` return, in both languages. */
const AMOUNT_PATTERN = /([-−]?R\$\s?\d+(?:[.,]\d+)*(?:M|\u00a0mi)?)/;
const BOLD = { fontFamily: typography.subheading.fontFamily };

/** A sentence whose amounts are set in bold. */
export function MoneySentence({ text, ...props }: TextProps & { text: string }) {
  // `split` puts the captured amounts at the odd indexes.
  const parts = text.split(AMOUNT_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      // biome-ignore lint/suspicious/noArrayIndexKey: a sentence may repeat an amount
      <Text key={index} variant={props.variant} color={props.color} style={BOLD}>
        {part}
      </Text>
    ),
  );
  return <Text {...props}>{parts}</Text>;
}
