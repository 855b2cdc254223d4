import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';
import { LANGUAGE_ENDONYMS } from '../../constants/languages';
import { useStoredData } from '../../hooks/useStoredData';
import { useRegionNames } from './useRegionNames';

export function GeneralSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useStoredData(data => data.settings.language);
  const regionOverride = useStoredData(data => data.settings.regionOverride);
  const regionNames = useRegionNames(
    useMemo(() => (regionOverride === null ? [] : [regionOverride]), [regionOverride]),
  );
  return (
    <>
      <SectionHeading>{t('settings.sections.general')}</SectionHeading>
      <NavigationRow
        icon="translate"
        title={t('settings.language.title')}
        detail={language === null ? t('settings.followPhone') : LANGUAGE_ENDONYMS[language]}
        onPress={() => navigate('LanguageSettings')}
      />
      <NavigationRow
        icon="earth"
        title={t('settings.region.title')}
        detail={
          regionOverride === null
            ? t('settings.followPhone')
            : (regionNames?.[regionOverride] ?? regionOverride)
        }
        onPress={() => navigate('RegionSettings')}
      />
      <NavigationRow
        icon="information"
        title={t('settings.about.title')}
        detail={t('settings.about.detail')}
        onPress={() => navigate('About')}
      />
    </>
  );
}
