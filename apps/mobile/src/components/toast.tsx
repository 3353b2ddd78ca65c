import {
  announceText,
  createStyles,
  Icon,
  playErrorHaptic,
  playSuccessHaptic,
  Row,
  radius,
  spacing,
  Text,
} from '@varanda/ui';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

function ToastCard({ text, isError }: { text?: string; isError?: boolean }) {
  return (
    <Row gap="sm" style={useStyles().toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard text={text1} isError />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 64} />;
}

export function showSuccessToast(text: string): void {
  playSuccessHaptic();
  announceText(text);
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500, onPress: () => Toast.hide() });
}

export function showErrorToast(text: string): void {
  playErrorHaptic();
  announceText(text);
  Toast.show({ type: 'error', text1: text, visibilityTime: 5000, onPress: () => Toast.hide() });
}

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 24px -8px ${colors.scrim}`,
  },
}));
