import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressRow } from '../../components/ProgressRow';
import { RadioRow } from '../../components/RadioRow';
import { SearchScreen } from '../../components/SearchScreen';
import { SPACING } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { listRegions, REGION_CODES } from '../../utils/regions';
import { useRegionNames } from './useRegionNames';
import { useSetting } from './useSetting';

/** Common abbreviations that are neither an ISO code nor part of the name. */
const SEARCH_ALIASES: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };

interface RegionChoice {
  /** `null` follows the phone. */
  code: string | null;
  title: string;
  detail?: string;
}

function getSearchText({ code, title, detail }: RegionChoice): string {
  return code === null ? title : [title, detail, code, SEARCH_ALIASES[code]].join(' ');
}

export function RegionSettingsScreen() {
  const { t, i18n } = useTranslation();
  const closeScreen = useCloseScreen();
  const [regionOverride, saveRegionOverride] = useSetting('regionOverride');
  const deviceRegion = useDeviceStatus(status => status.region);
  const names = useRegionNames(REGION_CODES);

  const choices = useMemo((): RegionChoice[] => {
    if (names === null) {
      return [];
    }
    const regions = listRegions(names, i18n.language).map(({ code, name, callingCode }) => ({
      code,
      title: name,
      detail: callingCode,
    }));
    const deviceRegionName = regions.find(({ code }) => code === deviceRegion)?.title;
    return [
      {
        code: null,
        title: t('settings.followPhone'),
        detail: deviceRegionName ?? t('settings.region.unknown'),
      },
      ...regions.filter(({ code }) => code === regionOverride),
      ...regions.filter(({ code }) => code !== regionOverride),
    ];
  }, [names, i18n.language, deviceRegion, regionOverride, t]);

  const renderChoice = useCallback(
    ({ code, title, detail }: RegionChoice) => {
      const isChecked = code === regionOverride;
      async function selectRegion(): Promise<void> {
        if (await saveRegionOverride(code)) {
          closeScreen();
        }
      }
      return (
        <RadioRow
          title={title}
          detail={detail}
          isChecked={isChecked}
          onPress={selectRegion}
          style={styles.row}
        />
      );
    },
    [regionOverride, saveRegionOverride, closeScreen],
  );

  return (
    <SearchScreen
      title={t('settings.region.title')}
      items={choices}
      getSearchText={getSearchText}
      renderItem={renderChoice}
      minRowHeight={TARGET_SIZES.regular}
      emptyState={<ProgressRow title={t('settings.region.loading')} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.gap },
});
