import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { BLOOD_TYPES } from '../../constants/medical';
import type { MedicalRecord } from '../../storage/records/medical';
import type { MedicalFormState } from './useMedicalForm';

const MINUS_SIGN = '\u2212';

interface BloodTypeFieldProps {
  value: MedicalRecord['bloodType'];
  onChange: MedicalFormState['updateDraft'];
}

export const BloodTypeField = memo(function BloodTypeFieldView({
  value,
  onChange,
}: BloodTypeFieldProps) {
  const { t } = useTranslation();
  const choices = BLOOD_TYPES.map(bloodType => {
    const description = t(`medical.bloodTypes.${bloodType}`);
    const label = bloodType === 'unknown' ? description : bloodType.replace('-', MINUS_SIGN);
    return { value: bloodType, label, accessibilityLabel: description };
  });
  return (
    <ChoiceGroup
      label={t('medical.sections.bloodType')}
      choices={choices}
      value={value}
      onChange={bloodType => onChange({ bloodType })}
    />
  );
});
