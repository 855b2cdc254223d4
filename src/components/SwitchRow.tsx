import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { PinnedArea } from './PinnedArea';
import { PressableRow } from './PressableRow';
import { joinRowLabel, RowText } from './RowText';

const TRACK_WIDTH = 56;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 22;

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
  isDisabled?: boolean;
}

export const SwitchRow = memo(function SwitchRowView({
  title,
  detail,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableRow
      role="switch"
      label={joinRowLabel(title, detail)}
      isChecked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowText title={title} detail={detail} />
      <PinnedArea style={styles.indicator}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
        <AppText variant="caption" color={isOn ? 'accentText' : 'secondaryText'} isBold>
          {isOn ? t('common.on') : t('common.off')}
        </AppText>
      </PinnedArea>
    </PressableRow>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  indicator: { alignItems: 'center', gap: 0 },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: TRACK_HEIGHT / 2,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.track,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.accentText,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.secondaryText,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
