import { memo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../constants/theme';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { ScreenTitle } from './ScreenTitle';

const MAX_BADGE_SIZE = 140;
const MIN_BADGE_SIZE = 56;
const BADGE_RADIUS_RATIO = 0.3;
const BADGE_ICON_RATIO = 0.6;

interface QuestionProps {
  icon: IconName;
  title: string;
  explanation: string;
}

/** The content of a screen that asks one question. The icon gets only the height left by the text. */
export const Question = memo(function QuestionView({ icon, title, explanation }: QuestionProps) {
  const styles = useStyles();
  const { sizeScale } = useTheme();
  const [badgeSize, setBadgeSize] = useState(0);

  function fitBadge({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBadgeSize(Math.floor(layout.height) - SPACING.gap);
  }

  const shape = {
    width: badgeSize,
    height: badgeSize,
    borderRadius: badgeSize * BADGE_RADIUS_RATIO,
  };
  return (
    <View style={styles.container}>
      <View style={styles.badgeArea} onLayout={fitBadge}>
        {badgeSize >= MIN_BADGE_SIZE && (
          <View style={[styles.badge, shape]}>
            <Icon
              name={icon}
              size={(badgeSize * BADGE_ICON_RATIO) / sizeScale}
              color="accentText"
            />
          </View>
        )}
      </View>
      <ScreenTitle title={title} subtitle={explanation} align="center" />
    </View>
  );
});

const useStyles = createStyleHook(({ colors, sizeScale }) => ({
  container: { flexGrow: 1, justifyContent: 'center' },
  badgeArea: {
    flexGrow: 1,
    maxHeight: MAX_BADGE_SIZE * sizeScale + SPACING.gap,
    alignItems: 'center',
  },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
}));
