import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressTarget } from '../../components/PressTarget';
import { SPACING } from '../../constants/theme';
import { MINUTE_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStoredData } from '../../hooks/useStoredData';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { estimateTextWidth } from '../../utils/textWidth';

/** The digits shrink to this fraction of their size before the date moves below them. */
const MIN_DIGIT_SCALE = 0.7;

const NO_BREAK_SPACE = '\u00a0';

export const HomeClock = memo(function HomeClockView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontSizes, isLandscape, fullContentWidth, sideControlsWidth } = useTheme();
  const speaksButtonNames = useStoredData(data => data.settings.speaksButtonNames);
  const formatter = useDateFormatter();
  const now = useCurrentTime(MINUTE_MS);

  const { digits, dayPeriod } = formatter.getClockFace(now);
  const weekday = formatter.formatWeekday(now);
  const date = formatter.formatDayAndMonth(now);
  const label = t('home.timeAndDate', { time: formatter.formatTime(now), weekday, date });

  const dateWidth = Math.max(
    ...[weekday, date].map(text => estimateTextWidth(text, fontSizes.label)),
  );
  const dayPeriodWidth = estimateTextWidth(dayPeriod ?? '', fontSizes.caption);
  const availableWidth = isLandscape ? sideControlsWidth : fullContentWidth;
  const digitsWidth = availableWidth - dateWidth - dayPeriodWidth - SPACING.large;
  const fittingSize = Math.floor(digitsWidth / estimateTextWidth(digits, 1));
  const isStacked = fittingSize < fontSizes.clock * MIN_DIGIT_SCALE;
  const fontSize = isStacked ? fontSizes.clock : Math.min(fittingSize, fontSizes.clock);

  const content = (
    <>
      <View style={styles.time}>
        <AppText variant="clock" isBold style={[styles.digits, { fontSize }]}>
          {digits}
        </AppText>
        {dayPeriod && (
          <AppText variant="caption" isBold>
            {dayPeriod}
          </AppText>
        )}
      </View>
      {isStacked ? (
        <AppText
          variant="label"
          align="center"
          isBold
        >{`${weekday} ${date.replaceAll(' ', NO_BREAK_SPACE)}`}</AppText>
      ) : (
        <View style={styles.date}>
          <AppText variant="label" isBold>
            {weekday}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {date}
          </AppText>
        </View>
      )}
    </>
  );

  const style = isStacked ? styles.stacked : styles.row;
  return speaksButtonNames ? (
    // The press has no action of its own: `PressTarget` speaks `label`.
    <PressTarget label={label} onPress={() => undefined} style={style}>
      {content}
    </PressTarget>
  ) : (
    <View accessible role="heading" aria-label={label} style={style}>
      {content}
    </View>
  );
});

const useStyles = createStyleHook(({ fontSizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.tiny,
  },
  stacked: { alignItems: 'center' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tiny },
  digits: { lineHeight: fontSizes.clock, letterSpacing: -1 },
  date: { alignItems: 'flex-end' },
}));
