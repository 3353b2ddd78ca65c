import { createStyles, radius, spacing, useColors } from '@varanda/ui';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Dark on white in both colour schemes, because many scanners reject inverted codes. */
export function QrCode({ value, label }: { value: string; label: string }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={useStyles().paper}>
      <QRCode value={value} size={188} color={colors.qrInk} backgroundColor={colors.qrPaper} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  paper: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.qrPaper,
  },
}));
