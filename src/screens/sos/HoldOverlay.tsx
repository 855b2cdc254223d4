import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { BigButton } from '../../components/BigButton';
import { PinnedArea } from '../../components/PinnedArea';
import { SPACING } from '../../constants/theme';
import { SECOND_MS } from '../../constants/time';
import { PRESS_SLIDE_TOLERANCE_DP } from '../../constants/touch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackKey } from '../../hooks/useBackKey';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import type { Hold } from '../../services/sos/holdTracker';
import { speakControlLabel } from '../../services/speech';
import { CountdownRing } from './CountdownRing';

const MAX_RING_SIZE = 264;

export function HoldOverlay({ hold }: { hold: Hold }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { cancelHold } = services.sos;
  const [ringSize, setRingSize] = useState(0);
  const isTouch = hold.kind === 'touch';
  const title = t(isTouch ? 'sos.hold.title' : 'sos.hold.countdownTitle');
  const speech = isTouch
    ? t('sos.hold.announcement')
    : t('sos.hold.countdownAnnouncement', { count: hold.durationMs / SECOND_MS });

  useAnnouncement(speech);
  useEffect(() => speakControlLabel(services, speech), [services, speech]);
  useBackKey(isTouch ? undefined : cancelHold);

  // On Android the responder system sends a second finger to the first finger's target.
  const secondFingerTap = useMemo(
    () =>
      Gesture.Tap()
        .enabled(isTouch)
        .maxDuration(hold.durationMs)
        .maxDistance(PRESS_SLIDE_TOLERANCE_DP)
        .runOnJS(true)
        .onStart(cancelHold),
    [cancelHold, hold.durationMs, isTouch],
  );

  function fitRing({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setRingSize(Math.floor(Math.min(layout.width, layout.height)));
  }

  return (
    <PinnedArea style={styles.overlay}>
      <GestureDetector gesture={secondFingerTap}>
        <View collapsable={false}>
          <BigButton
            label={t('common.cancel')}
            icon="close"
            hasInitialFocus={!isTouch}
            onPress={cancelHold}
          />
        </View>
      </GestureDetector>
      <View style={styles.center}>
        <View style={styles.ringArea} onLayout={fitRing}>
          <View style={styles.ring}>
            {ringSize > 0 && <CountdownRing hold={hold} size={ringSize} />}
          </View>
        </View>
        <AppText variant="title" align="center" isHeading>
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(isTouch ? 'sos.hold.hint' : 'sos.hold.countdownHint')}
        </AppText>
      </View>
    </PinnedArea>
  );
}

const useStyles = createStyleHook(({ sizeScale }) => ({
  overlay: { flex: 1 },
  center: { flex: 1, justifyContent: 'center', gap: SPACING.small, pointerEvents: 'box-only' },
  ringArea: {
    flexGrow: 1,
    maxHeight: MAX_RING_SIZE * sizeScale,
    marginBottom: SPACING.gap,
    alignItems: 'center',
  },
  ring: { position: 'absolute' },
}));
