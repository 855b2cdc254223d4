import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { TextField } from '../../components/TextField';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { parseDateOfBirth, type DateOfBirthInput } from '../../services/medical/dateOfBirth';
import type { MedicalErrors } from '../../services/medical/draftValidation';
import { useDateAndAgeFormatter } from './useDateAndAgeFormatter';
import type { MedicalFormState } from './useMedicalForm';
import { useToday } from './useToday';

/** The hint's example and the picker's start, close to the birth year of most owners. */
const EXAMPLE_DATE = '1945-06-15';

interface DateOfBirthFieldProps {
  input: DateOfBirthInput;
  error: MedicalErrors['dateOfBirth'];
  onChange: MedicalFormState['updateDraft'];
}

/** Shows how the typed text was read, and offers a choice if it has several readings. */
export const DateOfBirthField = memo(function DateOfBirthFieldView({
  input,
  error,
  onChange,
}: DateOfBirthFieldProps) {
  const { t } = useTranslation();
  const { device, setupSession } = useServices();
  const { formatIsoDate } = useDateFormatter();
  const formatDateAndAge = useDateAndAgeFormatter();
  const today = useToday();
  const result = parseDateOfBirth(input, today);
  const parsedDate = result.status === 'valid' ? result.date : null;

  function selectDate(selectedDate: string): void {
    onChange({ dateOfBirth: { text: formatIsoDate(selectedDate), selectedDate } });
  }

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    const pickedDate = await setupSession.runWithSystemUi(() =>
      device.pickers.pickDate(parsedDate ?? EXAMPLE_DATE, today),
    );
    if (pickedDate !== null) {
      selectDate(pickedDate);
    }
  }

  return (
    <>
      <TextField
        label={t('medical.sections.dateOfBirth')}
        hint={t('medical.editor.dateHint', { example: formatIsoDate(EXAMPLE_DATE) })}
        value={input.text}
        error={error && t(`medical.editor.dateErrors.${error}`)}
        autoCorrect={false}
        onChangeText={text => onChange({ dateOfBirth: { text, selectedDate: null } })}
      />
      {parsedDate !== null && (
        <Paragraph color="accentText">{formatDateAndAge(parsedDate)}</Paragraph>
      )}
      {result.status === 'ambiguous' ? (
        <>
          <Paragraph color="warningText" isBold>
            {t('medical.editor.whichDate')}
          </Paragraph>
          {result.candidates.map(date => (
            <BigButton
              key={date}
              label={formatIsoDate(date)}
              variant="outlined"
              size="minimum"
              onPress={() => selectDate(date)}
            />
          ))}
        </>
      ) : (
        <BigButton
          label={t('medical.editor.pickDate')}
          icon="calendar"
          size="minimum"
          onPress={openPicker}
        />
      )}
    </>
  );
});
