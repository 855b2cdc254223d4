import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { TARGET_SIZES } from '../../constants/touch';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import { getNextCallPhone } from '../../services/sos/eventQueries';
import { canStopCalls } from '../../services/sos/ladderUpdates';
import type { SosEvent } from '../../storage/records/sosEvent';

function useCallNextLabel(event: SosEvent): string | null {
  const { t } = useTranslation();
  const getName = useDisplayName();
  const phone = getNextCallPhone(event);
  const key = event.ladder.dialCount === 0 ? 'sos.status.callNow' : 'sos.status.callNext';
  return phone === undefined ? null : t(key, { name: getName({ phone }) });
}

/** The status screen's main action. */
export function MainCallButtons({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sos, device } = useServices();
  const callNextLabel = useCallNextLabel(event);

  if (event.ladder.phase === 'in_call') {
    return (
      <BigButton
        label={t('sos.status.backToCall')}
        icon="phone-in-talk"
        variant="primary"
        style={styles.main}
        onPress={device.dialer.showInCallScreen}
      />
    );
  }
  if (callNextLabel === null) {
    return null;
  }
  if (canStopCalls(event)) {
    return (
      <ButtonRow>
        <BigButton
          label={t('sos.status.stopCalls')}
          icon="phone-off"
          variant="outlined"
          style={styles.main}
          onPress={sos.stopCalls}
        />
        <BigButton
          label={t('sos.status.callNextShort')}
          accessibilityLabel={callNextLabel}
          variant="primary"
          onPress={sos.callNext}
        />
      </ButtonRow>
    );
  }
  return (
    <BigButton
      label={callNextLabel}
      icon="phone"
      variant="primary"
      style={styles.main}
      onPress={sos.callNext}
    />
  );
}

/** During a call this is not the main action, because Android puts that call on hold for it. */
export function SecondaryCallButton({ event }: { event: SosEvent }) {
  const { sos } = useServices();
  const label = useCallNextLabel(event);
  return event.ladder.phase === 'in_call' && label !== null ? (
    <BigButton label={label} icon="phone" variant="outlined" onPress={sos.callNext} />
  ) : null;
}

const useStyles = createStyleHook(({ isShortViewport, sizeScale }) => ({
  main: { minHeight: TARGET_SIZES[isShortViewport ? 'regular' : 'large'] * sizeScale },
}));
