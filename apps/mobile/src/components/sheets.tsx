import {
  IconButton,
  type IconName,
  ListGroup,
  ListRow,
  Sheet,
  type SheetProps,
  Text,
} from '@varanda/ui';
import { type ReactNode, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { tCommon } from '@/i18n/common';
import { type MutationState, SubmitButton } from './SubmitButton';

export function AppSheet(props: Omit<SheetProps, 'closeLabel'>) {
  return <Sheet closeLabel={tCommon('close')} {...props} />;
}

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

/** Open state for one sheet. Spread it into the sheet, and call `open` from its trigger. */
export function useSheet(): SheetState & { open: () => void } {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), onClose: () => setIsOpen(false) };
}

interface ConfirmSheetProps extends SheetState {
  title: string;
  /** Names the consequence and the amount. */
  text?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: MutationState;
  onConfirm: () => void;
  /** Fields that the action needs, such as a reason. */
  children?: ReactNode;
}

export function ConfirmSheet({ isOpen, onClose, title, text, ...props }: ConfirmSheetProps) {
  return (
    <AppSheet isOpen={isOpen} onClose={onClose} title={title}>
      {text ? <Text color="textMuted">{text}</Text> : null}
      {props.children}
      <SubmitButton
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        icon={props.isDestructive ? 'alert-circle' : undefined}
        mutation={props.mutation}
        onPress={props.onConfirm}
      />
    </AppSheet>
  );
}

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionsProps {
  title: string;
  /** Falsy entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false | null | undefined)[];
}

export function ActionSheet({ title, actions, isOpen, onClose }: ActionsProps & SheetState) {
  const chosenAction = useRef<SheetAction>(null);

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  function chooseAction(action: SheetAction) {
    chosenAction.current = action;
    onClose();
    // iOS cannot present the next sheet until this one has been dismissed.
    if (Platform.OS !== 'ios') runChosenAction();
  }

  return (
    <AppSheet title={title} isOpen={isOpen} onClose={onClose} onDismiss={runChosenAction}>
      <ListGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'neutral'}
                onPress={() => chooseAction(action)}
              />
            ),
        )}
      </ListGroup>
    </AppSheet>
  );
}

/** An ellipsis button that opens an `ActionSheet`. It renders nothing if there is no action. */
export function ActionMenu({ plain, ...props }: ActionsProps & { plain?: boolean }) {
  const sheet = useSheet();
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        plain={plain}
        icon="ellipsis-horizontal"
        label={tCommon('moreActions')}
        onPress={sheet.open}
      />
      <ActionSheet {...props} {...sheet} />
    </>
  );
}
