import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';
import { radius, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** iOS only: the sheet has left the screen, so another modal can be presented. */
  onDismiss?: () => void;
  /** Gives the sheet its full height and no scroll view, for content that is itself a list. */
  hasList?: boolean;
  children: ReactNode;
}

export function Sheet({ isOpen, title, closeLabel, onClose, hasList, ...props }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={props.onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            hasList && styles.tall,
            { marginTop: top + spacing.xxl, paddingBottom: bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" role="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" label={closeLabel} onPress={onClose} />
          </Row>
          {hasList ? (
            <View style={[styles.content, styles.list]}>{props.children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {props.children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: sizes.content,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { padding: sizes.screenMargin, paddingBottom: spacing.md },
  content: { gap: spacing.lg, padding: sizes.screenMargin, paddingTop: 0 },
  list: { flex: 1, paddingBottom: 0 },
}));
