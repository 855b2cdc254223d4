import type { ComponentProps } from 'react';

interface InputFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  onChange(value: string): void;
}

export function InputField({ label, onChange, ...inputProps }: InputFieldProps) {
  return (
    <label className="field">
      {label}
      <input {...inputProps} onChange={event => onChange(event.target.value)} />
    </label>
  );
}
