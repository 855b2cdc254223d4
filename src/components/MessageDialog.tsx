import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import type { MessageOptions } from '../hooks/useDialogs';
import { useModal } from '../hooks/useModal';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { ButtonRow } from './ButtonRow';
import { PinnedArea } from './PinnedArea';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';

const MAX_DIALOG_WIDTH = 560;

interface MessageDialogProps extends MessageOptions {
  onDismiss(): void;
  /** Buttons. */
  children: ReactNode;
}

/** A tap outside does not dismiss it, because a stray touch must not answer a question. */
export function MessageDialog({ title, message, onDismiss, children }: MessageDialogProps) {
  const styles = useStyles();
  const { isLandscape } = useTheme();
  useModal(onDismiss);
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        style={styles.dialog}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.content}>
          <ScrollArea>
            <ScreenTitle title={title} subtitle={message} variant="button" />
          </ScrollArea>
          <PinnedArea>{isLandscape ? <ButtonRow>{children}</ButtonRow> : children}</PinnedArea>
        </View>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors, viewport }) => ({
  dialog: {
    alignSelf: 'center',
    width: Math.min(MAX_DIALOG_WIDTH, viewport.width - 2 * SPACING.gap),
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.panel,
  },
  content: {
    maxHeight: viewport.height - 2 * SPACING.gap,
    marginTop: 0,
    gap: SPACING.small,
    padding: SPACING.small,
  },
}));
