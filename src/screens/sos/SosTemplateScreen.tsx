import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { Paragraph } from '../../components/Paragraph';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { MAX_SOS_TEMPLATE_LENGTH } from '../../constants/limits';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { buildAlertPreview } from '../../services/sos/messageBodies';
import { updateSosSettings } from '../../services/sos/sosRecipients';
import { countSmsParts } from '../../utils/smsParts';
import { countCharacters, normalizeLine } from '../../utils/text';
import type { ValidationResult } from '../../utils/validation';

function validateDraft(draft: { text: string }): ValidationResult<string, { text: 'too_long' }> {
  const template = normalizeLine(draft.text);
  return countCharacters(template) > MAX_SOS_TEMPLATE_LENGTH
    ? { isValid: false, errors: { text: 'too_long' } }
    : { isValid: true, values: template };
}

export function SosTemplateScreen() {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const savedTemplate = useStoredData(data => data.sosSettings.messageTemplate);
  const form = useForm({
    createDraft: () => ({ text: savedTemplate }),
    validateDraft,
    onSubmit: saveTemplate,
    hasDraftChanged: ({ text }) => normalizeLine(text) !== savedTemplate,
  });
  const template = normalizeLine(form.draft.text);
  const limit = MAX_SOS_TEMPLATE_LENGTH;
  const length = countCharacters(template);
  const isTooLong = !validateDraft(form.draft).isValid;
  const preview = buildAlertPreview(t, clock, template);

  function saveTemplate(messageTemplate: string): Promise<void> {
    return form.commitAndClose(updateSosSettings({ messageTemplate }));
  }

  return (
    <FormScreen form={form} title={t('sos.template.title')} isSubmitDisabled={isTooLong}>
      <TextField
        label={t('sos.template.label')}
        hint={t('sos.template.hint')}
        multiline
        value={form.draft.text}
        error={isTooLong ? t('sos.template.tooLong', { limit }) : null}
        onChangeText={text => form.updateDraft({ text })}
      />
      <Paragraph>{t('sos.template.length', { length, limit })}</Paragraph>
      {!isTooLong && (
        <>
          <SectionHeading>{t('sos.template.preview')}</SectionHeading>
          <Card>
            <AppText variant="label">{preview}</AppText>
          </Card>
          <Paragraph>{t('sos.template.parts', { count: countSmsParts(preview) })}</Paragraph>
          <Paragraph>{t('sos.template.previewNote')}</Paragraph>
        </>
      )}
    </FormScreen>
  );
}
