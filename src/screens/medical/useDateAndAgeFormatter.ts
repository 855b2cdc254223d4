import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { calculateAge } from '../../services/medical/dateOfBirth';
import { useToday } from './useToday';

export function useDateAndAgeFormatter(): (dateOfBirth: string) => string {
  const { t } = useTranslation();
  const { formatIsoDate } = useDateFormatter();
  const today = useToday();
  return dateOfBirth => {
    const date = formatIsoDate(dateOfBirth);
    const age = calculateAge(dateOfBirth, today);
    // A negative age means that the phone's clock is wrong.
    return age < 0 ? date : t('medical.dateAndAge', { date, age });
  };
}
