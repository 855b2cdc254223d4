import { useState } from 'react';
import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import { InputField } from '../controls/InputField';
import { usePhone } from '../usePhone';
import { SystemDialog } from './SystemDialog';

interface PickerFormProps {
  type: 'date' | 'time';
  label: string;
  initialValue: string;
  maxValue?: string;
}

function PickerForm({ type, label, initialValue, maxValue }: PickerFormProps) {
  const { answerPrompt } = usePhone();
  const [value, setValue] = useState(initialValue);
  return (
    <form className="stack" action={() => answerPrompt(`${type}Picker`, value)}>
      <InputField
        label={label}
        type={type}
        value={value}
        max={maxValue}
        required
        onChange={setValue}
      />
      <Button variant="primary" label="OK" />
      <Button label="Cancel" onClick={() => answerPrompt(`${type}Picker`, null)} />
    </form>
  );
}

export function DatePickerDialog({ initialDate, maxDate }: SurfaceOf<'datePicker'>) {
  return (
    <SystemDialog icon="calendar" title="Select date">
      <PickerForm type="date" label="Date" initialValue={initialDate} maxValue={maxDate} />
    </SystemDialog>
  );
}

export function TimePickerDialog({ initialTime }: SurfaceOf<'timePicker'>) {
  return (
    <SystemDialog icon="clock-outline" title="Select time">
      <PickerForm type="time" label="Time" initialValue={initialTime} />
    </SystemDialog>
  );
}
