import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BigButton } from '../../components/BigButton';
import { Card } from '../../components/Card';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { MAX_SOS_TEMPLATE_LENGTH } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { buildAlertPreview } from '../../services/sos/messageBodies';
import { updateSosSettings } from '../../services/sos/sosRecipients';
import { countSmsParts } from '../../utils/smsParts';
import { countCharacters, normalizeLine } from '../../utils/text';

export function SosTemplateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const { clock } = useServices().device;
  const savedTemplate = useStoredData(data => data.sosSettings.messageTemplate);
  const [draft, setDraft] = useState(savedTemplate);
  const messageTemplate = normalizeLine(draft);
  const disableDiscardGuard = useDiscardGuard(messageTemplate !== savedTemplate);
  const limit = MAX_SOS_TEMPLATE_LENGTH;
  const length = countCharacters(messageTemplate);
  const isTooLong = length > limit;
  const preview = buildAlertPreview(t, clock, messageTemplate);

  async function saveTemplate(): Promise<void> {
    if (await commit(updateSosSettings({ messageTemplate }))) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  const saveButton = (
    <BigButton
      label={t('common.save')}
      icon="check"
      variant="primary"
      isDisabled={isTooLong}
      onPress={saveTemplate}
    />
  );
  return (
    <Screen title={t('sos.template.title')} barAction={saveButton}>
      <TextField
        label={t('sos.template.label')}
        hint={t('sos.template.hint')}
        multiline
        value={draft}
        error={isTooLong ? t('sos.template.tooLong', { limit }) : null}
        onChangeText={setDraft}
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
    </Screen>
  );
}
