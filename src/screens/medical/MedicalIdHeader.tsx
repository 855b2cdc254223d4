import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PinnedArea } from '../../components/PinnedArea';
import { Portrait } from '../../components/Portrait';
import { RADII, SPACING } from '../../constants/theme';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { createStyleHook } from '../../hooks/useTheme';
import type { MedicalRecord } from '../../storage/records/medical';
import { useDateAndAgeFormatter } from './useDateAndAgeFormatter';

const PHOTO_WIDTH_RATIO = 0.24;

export const MedicalIdHeader = memo(function MedicalIdHeaderView({
  record,
}: {
  record: MedicalRecord;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDateAndAge = useDateAndAgeFormatter();
  const headingRef = useAccessibilityFocus<Text>();

  // `PinnedArea` limits the text's growth, so that allergies stay in view at any font scale.
  return (
    <PinnedArea style={styles.header}>
      <View style={styles.row}>
        <View style={styles.column}>
          <View style={styles.row}>
            <Icon name="medical-bag" size={28} color="onAccent" />
            <AppText ref={headingRef} color="onAccent" isHeading style={styles.column}>
              {t('medical.title')}
            </AppText>
          </View>
          {record.fullName !== '' && (
            <AppText variant="title" color="onAccent" isBold>
              {record.fullName}
            </AppText>
          )}
        </View>
        {record.photoUri !== null && <Portrait photoUri={record.photoUri} style={styles.photo} />}
      </View>
      {record.dateOfBirth !== null && (
        <AppText color="onAccent">{formatDateAndAge(record.dateOfBirth)}</AppText>
      )}
      {record.advanceDirective !== '' && (
        <AppText variant="caption" color="onAccent" isBold>
          {t('medical.directiveNotice')}
        </AppText>
      )}
    </PinnedArea>
  );
});

const useStyles = createStyleHook(({ colors, contentWidth }) => ({
  header: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.dock,
    backgroundColor: colors.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  column: { flex: 1, minWidth: 0 },
  photo: { width: contentWidth * PHOTO_WIDTH_RATIO, aspectRatio: 1, borderRadius: RADII.card },
}));
