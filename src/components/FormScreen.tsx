import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedValidationCountContext } from '../hooks/useForm';
import { BigButton, type BigButtonProps } from './BigButton';
import { Screen } from './Screen';

interface FormScreenProps extends Omit<ComponentProps<typeof Screen>, 'barAction'> {
  /** The result of `useForm`. */
  form: { failedValidationCount: number; submitDraft(): Promise<void> };
  /** Defaults to "Save". */
  submitButton?: Pick<BigButtonProps, 'label' | 'icon'>;
  isSubmitDisabled?: boolean;
}

/** A `Screen` whose bottom bar submits `form`. */
export function FormScreen({
  form,
  submitButton,
  isSubmitDisabled,
  ...screenProps
}: FormScreenProps) {
  const { t } = useTranslation();
  const { label, icon } = submitButton ?? { label: t('common.save'), icon: 'check' };
  const button = (
    <BigButton
      label={label}
      icon={icon}
      variant="primary"
      isDisabled={isSubmitDisabled}
      onPress={form.submitDraft}
    />
  );
  return (
    <FailedValidationCountContext value={form.failedValidationCount}>
      <Screen {...screenProps} barAction={button} />
    </FailedValidationCountContext>
  );
}
