import { usePhoneTime, useTimeFormatter } from '../usePhoneTime';

export function ClockWidget() {
  const time = usePhoneTime();
  const formatTime = useTimeFormatter('minutes');
  const formatDate = useTimeFormatter('date');
  return (
    <p className="clock-widget">
      <span>{formatTime(time)}</span>
      {formatDate(time)}
    </p>
  );
}
