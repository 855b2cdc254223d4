import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { TARGET_SIZES } from '../../constants/touch';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import { getDialerCall, getNextCallPhone } from '../../services/sos/eventQueries';
import { canStopCalls } from '../../services/sos/ladderUpdates';
import type { SosEvent } from '../../storage/records/sosEvent';

/** A longer name would make the pinned button so tall that it hides the status. */
const MAX_PINNED_NAME_LENGTH = 18;

interface CallAction {
  labelKey: 'callNow' | 'callNext';
  name: string;
  onPress(): void;
}

/** The calls that the user can start, the most relevant first. */
function useCallActions(event: SosEvent): CallAction[] {
  const { sos } = useServices();
  const getName = useDisplayName();
  const dialerCall = getDialerCall(event);
  const phone = getNextCallPhone(event);
  const actions: CallAction[] = [];
  // The headline says to press the green button, so this screen's must lead to the same number.
  if (dialerCall !== undefined) {
    actions.push({ labelKey: 'callNow', name: getName(dialerCall), onPress: sos.reopenDialer });
  }
  if (phone !== undefined && phone !== dialerCall?.phone) {
    const labelKey = event.ladder.dialCount === 0 ? 'callNow' : 'callNext';
    actions.push({ labelKey, name: getName({ phone }), onPress: sos.callNext });
  }
  return actions;
}

/** The status screen's main action. */
export function MainCallButtons({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sos, device } = useServices();
  const [action] = useCallActions(event);
  const hasStopButton = canStopCalls(event);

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
  if (action === undefined) {
    return null;
  }
  const { labelKey, name, onPress } = action;
  const fullLabel = t(`sos.status.${labelKey}.full`, { name });
  const hasRoomForName = !hasStopButton && name.length <= MAX_PINNED_NAME_LENGTH;
  return (
    <ButtonRow>
      {hasStopButton && (
        <BigButton
          label={t('sos.status.stopCalls')}
          icon="close-octagon"
          variant="outlined"
          onPress={sos.stopCalls}
        />
      )}
      <BigButton
        label={hasRoomForName ? fullLabel : t(`sos.status.${labelKey}.short`)}
        accessibilityLabel={fullLabel}
        icon={hasStopButton ? undefined : 'phone'}
        variant="primary"
        style={styles.main}
        onPress={onPress}
      />
    </ButtonRow>
  );
}

/** "Call next" while a call or the dialer has the main button. Android puts that call on hold. */
export function SecondaryCallButton({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const action = useCallActions(event)[event.ladder.phase === 'in_call' ? 0 : 1];
  return action === undefined ? null : (
    <BigButton
      label={t(`sos.status.${action.labelKey}.full`, { name: action.name })}
      icon="phone"
      variant="outlined"
      onPress={action.onPress}
    />
  );
}

const useStyles = createStyleHook(({ isShortViewport, sizeScale }) => ({
  main: { minHeight: TARGET_SIZES[isShortViewport ? 'regular' : 'large'] * sizeScale },
}));
