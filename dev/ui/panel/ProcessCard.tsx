import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import type { RuntimeState } from '../../phone/RuntimeState';
import { Button } from '../controls/Button';
import { usePhone, usePhoneState, useRuntimeState } from '../usePhone';
import { usePhoneTime, useTimeFormatter } from '../usePhoneTime';
import { Card } from './Card';

const TIME_STEPS_MS = {
  '+20 s': 20 * SECOND_MS,
  '+2 min': 2 * MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

function describeProcess({ app, isForeground, isKeepAwakeOn }: RuntimeState): string {
  if (app === null) {
    return 'Dead';
  }
  if (!isForeground) {
    return 'Background';
  }
  return isKeepAwakeOn ? 'Kept awake' : 'Foreground';
}

export function ProcessCard() {
  const phone = usePhone();
  const time = usePhoneTime();
  const formatTime = useTimeFormatter('seconds');
  const alarmTime = usePhoneState(state => state.alarmTime);
  const lastSpeech = usePhoneState(state => state.history.speech.at(-1)?.text);
  const processDescription = useRuntimeState(describeProcess);
  const isServiceRunning = useRuntimeState(runtime => runtime.foregroundJobs.length > 0);
  const readings = {
    Clock: formatTime(time),
    Alarm: alarmTime === null ? 'None' : formatTime(alarmTime),
    Service: isServiceRunning ? 'Running' : 'Stopped',
    Process: processDescription,
  };

  return (
    <Card title="Time and process">
      <dl className="readings">
        {Object.entries(readings).map(([name, value]) => (
          <div key={name}>
            <dt className="secondary-text">{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <div className="button-row" role="group" aria-label="Move time forward">
        {Object.entries(TIME_STEPS_MS).map(([label, durationMs]) => (
          <Button key={label} label={label} onClick={() => phone.advanceTime(durationMs)} />
        ))}
      </div>
      <div className="button-row">
        <Button icon="power" label="Screen off" onClick={phone.turnScreenOff} />
        <Button icon="close-octagon-outline" label="Kill app" onClick={phone.kill} />
        <Button icon="restart" label="Reboot" onClick={phone.reboot} />
      </div>
      {lastSpeech !== undefined && <p className="secondary-text">Last spoken: “{lastSpeech}”</p>}
    </Card>
  );
}
