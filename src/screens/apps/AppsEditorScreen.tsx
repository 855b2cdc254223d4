import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollGestureArea } from '../../components/ScrollGestureArea';
import { SectionHeading } from '../../components/SectionHeading';
import { APP_SLOT_COUNTS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useDialogs } from '../../hooks/useDialogs';
import { useStoredData } from '../../hooks/useStoredData';
import { useTheme } from '../../hooks/useTheme';
import { findEmptyIndex } from '../../services/apps/appSlots';
import { AppPage } from './AppPage';
import { Dock } from './Dock';
import { SlotActionsSheet } from './SlotActionsSheet';
import type { SlotApp } from './useSlotApp';

/** Edit mode, for both the dock and the page. */
export function AppsEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { showMessage } = useDialogs();
  const { contentWidth } = useTheme();
  const slots = useStoredData(data => data.appSlots);
  const pageAppCount = slots.filter(slot => slot.area === 'page').length;
  const [selectedApp, setSelectedApp] = useState<SlotApp | null>(null);

  async function addPageApp(): Promise<void> {
    const index = findEmptyIndex(slots, 'page');
    if (index === null) {
      await showMessage({ title: t('apps.editor.pageFull') });
    } else {
      navigation.navigate('AppPicker', { area: 'page', index });
    }
  }

  const header = (
    <ScrollGestureArea style={styles.header}>
      <ScreenTitle title={t('apps.editor.title')} />
      <Paragraph>{t('apps.editor.hint')}</Paragraph>
      <SectionHeading>{t('apps.editor.areas.home')}</SectionHeading>
      <Dock width={contentWidth} isEditing onAppPress={setSelectedApp} />
      <SectionHeading>
        {t('apps.editor.areas.page', { number: pageAppCount, limit: APP_SLOT_COUNTS.page })}
      </SectionHeading>
    </ScrollGestureArea>
  );
  const addButton = (
    <BigButton label={t('common.add')} icon="plus" variant="outlined" onPress={addPageApp} />
  );
  return (
    <ScreenFrame barAction={addButton}>
      <AppPage header={header} isEditing onAppPress={setSelectedApp} />
      {isFocused && selectedApp && (
        <SlotActionsSheet app={selectedApp} onClose={() => setSelectedApp(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.tiny },
});
