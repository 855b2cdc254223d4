import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { RADII, type Size } from '../../constants/theme';
import { useBackKey } from '../../hooks/useBackKey';
import { useModal } from '../../hooks/useModal';
import { createStyleHook } from '../../hooks/useTheme';
import { BigButton } from '../BigButton';
import { ButtonRow } from '../ButtonRow';
import { ErrorText } from '../ErrorText';
import { PinnedArea } from '../PinnedArea';
import { ScreenLayout } from '../ScreenLayout';
import { ScreenTitle } from '../ScreenTitle';

interface PhotoModalProps {
  title: string;
  error: string | null;
  /** `size` is the space that the title and the buttons leave. */
  renderPreview(size: Size): ReactNode;
  actions: ReactNode;
  /** A button beside Back. */
  barAction: ReactNode;
  /** For the Home key and a relock, which close every step. */
  onDismiss(): void;
  /** Defaults to `onDismiss`. */
  onBack?(): void;
}

/** The frame of the camera and crop steps. It covers the form, which keeps its draft. */
export function PhotoModal({
  title,
  error,
  renderPreview,
  actions,
  barAction,
  onDismiss,
  onBack = onDismiss,
}: PhotoModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [previewSize, setPreviewSize] = useState<Size>({ width: 0, height: 0 });
  useModal(onDismiss);
  useBackKey(onBack);

  const controls = (
    <>
      {actions}
      <ButtonRow>
        <BigButton label={t('common.back')} icon="arrow-left" onPress={onBack} />
        {barAction}
      </ButtonRow>
    </>
  );
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <ScreenLayout controls={controls}>
          <PinnedArea>
            <ScreenTitle title={title} variant="button" />
            {error !== null && <ErrorText>{error}</ErrorText>}
          </PinnedArea>
          <View
            style={styles.preview}
            onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}
          >
            {renderPreview(previewSize)}
          </View>
        </ScreenLayout>
      </View>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.panel,
  },
}));
