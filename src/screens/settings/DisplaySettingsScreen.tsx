import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FieldLabel } from '../../components/FieldLabel';
import { Screen } from '../../components/Screen';
import { settingsSchema } from '../../storage/records/settings';
import { SettingSwitch } from './SettingSwitch';
import { useSetting } from './useSetting';

export function DisplaySettingsScreen() {
  const { t } = useTranslation();
  const [textScale, saveTextScale] = useSetting('textScale');
  const [palette, savePalette] = useSetting('palette');
  return (
    <Screen title={t('settings.display.title')}>
      <ChoiceGroup
        label={t('settings.display.textSize')}
        choices={settingsSchema.shape.textScale.options.map(value => ({
          value,
          label: t(`settings.display.textScales.${value}`),
        }))}
        value={textScale}
        onChange={saveTextScale}
      />
      <ChoiceGroup
        label={t('settings.display.palette')}
        choices={settingsSchema.shape.palette.options.map(value => ({
          value,
          label: t(`settings.display.palettes.${value}`),
        }))}
        value={palette}
        onChange={savePalette}
      />
      <FieldLabel label={t('settings.display.speech')} />
      <SettingSwitch
        name="speaksButtonNames"
        title={t('settings.display.speakButtons')}
        detail={t('settings.display.speakButtonsDetail')}
      />
    </Screen>
  );
}
