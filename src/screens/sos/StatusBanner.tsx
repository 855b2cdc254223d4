import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PinnedArea } from '../../components/PinnedArea';
import { RADII, SPACING } from '../../constants/theme';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useDisplayName } from '../../hooks/useDisplayName';
import { createStyleHook } from '../../hooks/useTheme';
import { useUptime } from '../../hooks/useUptime';
import {
  getCountdownSeconds,
  getHeadline,
  getMessageTally,
} from '../../services/sos/statusSummary';
import type { SosEvent } from '../../storage/records/sosEvent';

const COUNTDOWN_REFRESH_MS = 250;

interface HeadlineProps {
  event: SosEvent;
  countdownSeconds?: number;
}

function isEmergency({ isTest, isStopped }: SosEvent): boolean {
  return !isTest && !isStopped;
}

function Headline({ event, countdownSeconds }: HeadlineProps) {
  const { t } = useTranslation();
  const getName = useDisplayName();
  return (
    <AppText variant="title" color={isEmergency(event) ? 'onSos' : 'text'} align="center" isHeading>
      {getHeadline(event, { t, getName }, countdownSeconds)}
    </AppText>
  );
}

function CountdownHeadline({ event }: { event: SosEvent }) {
  const { ageMs, elapsedMs } = event.checkpoint;
  const currentAgeMs = ageMs + Math.max(0, useUptime(COUNTDOWN_REFRESH_MS) - elapsedMs);
  return <Headline event={event} countdownSeconds={getCountdownSeconds(event, currentAgeMs)} />;
}

export const StatusBanner = memo(function StatusBannerView({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bannerRef = useAccessibilityFocus<View>();
  const tally = getMessageTally(event, t);

  return (
    <View
      ref={bannerRef}
      accessible
      style={[styles.banner, event.isStopped && styles.stopped, event.isTest && styles.test]}
    >
      <PinnedArea style={styles.lines}>
        {event.isTest && (
          <AppText color="warningText" align="center" isBold>
            {t('sos.status.test')}
          </AppText>
        )}
        {event.ladder.phase === 'countdown' ? (
          <CountdownHeadline event={event} />
        ) : (
          <Headline event={event} />
        )}
        {tally !== undefined && (
          <AppText color={isEmergency(event) ? 'onSos' : 'text'} align="center">
            {tally}
          </AppText>
        )}
      </PinnedArea>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    padding: SPACING.small,
    borderRadius: RADII.dock,
    borderWidth: 2,
    borderColor: colors.sosBorder,
    backgroundColor: colors.sos,
  },
  stopped: { borderColor: colors.accentText, backgroundColor: colors.panel },
  test: { borderColor: colors.warningText, backgroundColor: colors.panel },
  lines: { gap: SPACING.tiny },
}));
