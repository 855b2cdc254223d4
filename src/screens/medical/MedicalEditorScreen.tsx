import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { FormError } from '../../components/FormError';
import { FormScreen } from '../../components/FormScreen';
import { PhotoField } from '../../components/photo/PhotoField';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_MEDICAL_NOTES_LENGTH } from '../../constants/limits';
import { hasItemText } from '../../services/medical/medicalDraft';
import { BloodTypeField } from './BloodTypeField';
import { DateOfBirthField } from './DateOfBirthField';
import { DoctorFields } from './DoctorFields';
import { ListEditor } from './ListEditor';
import { MedicalTextField } from './MedicalTextField';
import { useMedicalForm } from './useMedicalForm';

export function MedicalEditorScreen() {
  const { t } = useTranslation();
  const form = useMedicalForm();
  const { draft, errors, updateDraft } = form;
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <FormScreen
      form={form}
      title={t('medical.editor.title')}
      subtitle={t('medical.editor.subtitle')}
      actions={hasErrors && <FormError>{t('medical.editor.notSaved')}</FormError>}
    >
      <MedicalTextField
        form={form}
        fieldName="fullName"
        label={t('medical.editor.fullName')}
        autoCapitalize="words"
      />
      <DateOfBirthField
        input={draft.dateOfBirth}
        error={errors.dateOfBirth}
        onChange={updateDraft}
      />
      <BloodTypeField value={draft.bloodType} onChange={updateDraft} />

      <DeferredContent>
        <ListEditor form={form} listName="allergies" />
        {!draft.allergies.some(hasItemText) && (
          <SwitchRow
            title={t('medical.noKnownAllergies')}
            detail={t('medical.editor.noKnownAllergiesHint')}
            isOn={draft.hasNoKnownAllergies}
            onChange={hasNoKnownAllergies => updateDraft({ hasNoKnownAllergies })}
          />
        )}
        <ListEditor form={form} listName="conditions" />
        <ListEditor form={form} listName="medications" />
        <DoctorFields form={form} />

        <SectionHeading>{t('medical.editor.insurance')}</SectionHeading>
        <MedicalTextField
          form={form}
          fieldName="insurer"
          label={t('medical.sections.insurer')}
          autoCapitalize="words"
        />
        <MedicalTextField
          form={form}
          fieldName="policyNumber"
          label={t('medical.sections.policyNumber')}
          autoCapitalize="characters"
        />

        <SectionHeading>{t('medical.editor.other')}</SectionHeading>
        <MedicalTextField
          form={form}
          fieldName="advanceDirective"
          label={t('medical.sections.advanceDirective')}
          hint={t('medical.editor.directiveHint')}
          multiline
        />
        <MedicalTextField
          form={form}
          fieldName="notes"
          label={t('medical.sections.notes')}
          hint={t('medical.editor.notesHint', { maximum: MAX_MEDICAL_NOTES_LENGTH })}
          multiline
        />
        <MedicalTextField
          form={form}
          fieldName="homeAddress"
          label={t('medical.sections.homeAddress')}
          autoCapitalize="words"
          multiline
        />
        <PhotoField
          photoUri={draft.photoUri}
          hint={t('medical.editor.photoHint')}
          onChange={photoUri => updateDraft({ photoUri })}
        />
      </DeferredContent>
    </FormScreen>
  );
}
