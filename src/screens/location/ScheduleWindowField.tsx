import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldLabel } from '../../components/FieldLabel';
import { NavigationRow } from '../../components/NavigationRow';
import { SwitchRow } from '../../components/SwitchRow';
import { ALL_DAY_WINDOW, DEFAULT_SCHEDULE_WINDOW } from '../../constants/sharing';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useServices } from '../../hooks/useServices';
import { isAllDay, type ScheduleTiming } from '../../services/sharing/scheduleSlots';

interface ScheduleWindowFieldProps {
  timing: ScheduleTiming;
  onChange(changes: Partial<ScheduleTiming>): void;
}

export function ScheduleWindowField({ timing, onChange }: ScheduleWindowFieldProps) {
  const { t } = useTranslation();
  const { device, setupSession } = useServices();
  const { formatIsoTime } = useDateFormatter();
  const is24HourClock = useDeviceStatus(status => status.is24HourClock);
  // Not derived from `timing`, whose two times can be equal between one pick and the next.
  const [isAllDayOn, setIsAllDayOn] = useState(isAllDay(timing));

  function setAllDay(isOn: boolean): void {
    setIsAllDayOn(isOn);
    onChange(isOn ? ALL_DAY_WINDOW : DEFAULT_SCHEDULE_WINDOW);
  }

  async function pickTime(fieldName: 'activeFrom' | 'activeTo'): Promise<void> {
    const isoTime = await setupSession.runWithSystemUi(() =>
      device.pickers.pickTime(timing[fieldName], is24HourClock),
    );
    if (isoTime !== null) {
      onChange({ [fieldName]: isoTime });
    }
  }

  const endTime = formatIsoTime(timing.activeTo);
  const endsNextDay = timing.activeTo <= timing.activeFrom;
  return (
    <>
      <FieldLabel label={t('location.schedules.windowLabel')} />
      <SwitchRow title={t('location.schedules.allDay')} isOn={isAllDayOn} onChange={setAllDay} />
      {!isAllDayOn && (
        <>
          <NavigationRow
            icon="clock-start"
            title={t('location.schedules.from')}
            detail={formatIsoTime(timing.activeFrom)}
            onPress={() => pickTime('activeFrom')}
          />
          <NavigationRow
            icon="clock-end"
            title={t('location.schedules.to')}
            detail={endsNextDay ? t('location.schedules.nextDay', { time: endTime }) : endTime}
            onPress={() => pickTime('activeTo')}
          />
        </>
      )}
    </>
  );
}
