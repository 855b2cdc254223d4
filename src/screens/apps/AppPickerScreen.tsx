import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchScreen } from '../../components/SearchScreen';
import type { LaunchableApp } from '../../device/LauncherRole';
import { useAppCatalog } from '../../hooks/useAppCatalog';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { findDuplicateLabels, findInstalledApp, sortByLabel } from '../../services/apps/appList';
import { placeApp, type SlotPosition } from '../../services/apps/appSlots';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { AppPickerRow, MIN_PICKER_ROW_HEIGHT } from './AppPickerRow';
import { AppScanState } from './AppScanState';

function getAppLabel(app: LaunchableApp): string {
  return app.label;
}

export function AppPickerScreen({ route: { params: position } }: ScreenProps<SlotPosition>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const commit = useCommit();
  const locale = useDeviceStatus(status => status.locale);
  const slots = useStoredData(data => data.appSlots);
  const apps = useAppCatalog(state => state.apps);
  const appsByPackage = useAppCatalog(state => state.appsByPackage);

  const sortedApps = useMemo(() => sortByLabel(apps, locale), [apps, locale]);
  const duplicateLabels = useMemo(() => findDuplicateLabels(apps), [apps]);
  const slotsByApp = useMemo(() => {
    const areaSlots = slots.filter(slot => slot.area === position.area);
    return new Map(areaSlots.map(slot => [findInstalledApp(appsByPackage, slot), slot]));
  }, [slots, position.area, appsByPackage]);

  const selectApp = useCallback(
    async (app: LaunchableApp) => {
      // A placed app's slot can hold an activity name from before an update.
      const isSaved = await commit(placeApp(position, slotsByApp.get(app) ?? app));
      if (isSaved) {
        closeScreen();
      }
    },
    [commit, closeScreen, position, slotsByApp],
  );

  const renderRow = useCallback(
    (app: LaunchableApp) => (
      <AppPickerRow
        app={app}
        isPlaced={slotsByApp.has(app)}
        hasDuplicateLabel={duplicateLabels.has(app.label)}
        onPress={selectApp}
      />
    ),
    [slotsByApp, duplicateLabels, selectApp],
  );

  return (
    <SearchScreen
      title={t('apps.picker.title')}
      items={sortedApps}
      getSearchText={getAppLabel}
      renderItem={renderRow}
      minRowHeight={MIN_PICKER_ROW_HEIGHT}
      emptyState={<AppScanState />}
    />
  );
}
