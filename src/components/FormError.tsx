import { useContext } from 'react';
import { FailedValidationCountContext } from '../hooks/useForm';
import { ErrorText } from './ErrorText';

/** An `ErrorText` that is mounted, and therefore announced, again on each failed validation. */
export function FormError({ children }: { children: string }) {
  return <ErrorText key={useContext(FailedValidationCountContext)}>{children}</ErrorText>;
}
