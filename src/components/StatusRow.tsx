import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../constants/palettes';
import { SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import { BigButton } from './BigButton';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

/** With less width than this for the text, the action wraps onto its own line. */
const MIN_TEXT_WIDTH_EM = 9;
const MAX_BASIS_FRACTION = 0.75;

const TONES = {
  success: { icon: 'check-circle', iconColor: 'accentText', detailColor: 'secondaryText' },
  pending: { icon: 'clock-outline', iconColor: 'secondaryText', detailColor: 'secondaryText' },
  info: { icon: 'information-outline', iconColor: 'secondaryText', detailColor: 'secondaryText' },
  warning: { icon: 'alert', iconColor: 'warningText', detailColor: 'warningText' },
  error: { icon: 'alert-circle', iconColor: 'errorText', detailColor: 'errorText' },
} satisfies Record<string, { icon: IconName; iconColor: ColorName; detailColor: ColorName }>;

export type StatusTone = keyof typeof TONES;

interface StatusRowProps {
  tone: StatusTone;
  title: string;
  detail?: string;
  /** Replaces the tone's icon. */
  icon?: IconName;
  /** Draws the border in the tone's colour, for a banner. */
  isHighlighted?: boolean;
  action?: { label: string; accessibilityLabel?: string; onPress(): unknown };
}

/** A result, finding or notice, with an optional button. */
export const StatusRow = memo(function StatusRowView({
  tone,
  title,
  detail,
  icon = TONES[tone].icon,
  isHighlighted = false,
  action,
}: StatusRowProps) {
  const styles = useStyles();
  const { iconColor, detailColor } = TONES[tone];
  return (
    <Card highlightColor={isHighlighted ? iconColor : undefined} style={styles.card}>
      <View accessible style={styles.summary}>
        <Icon name={icon} size={36} color={iconColor} />
        <RowText title={title} detail={detail} detailColor={detailColor} />
      </View>
      {action && <BigButton {...action} variant="outlined" size="minimum" style={styles.action} />}
    </Card>
  );
});

const useStyles = createStyleHook(({ fontSizes, contentWidth }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.gap,
  },
  summary: {
    flexGrow: 1,
    // Not `flexShrink`: Yoga ignores the basis of a lone child that can both grow and shrink.
    flexBasis: Math.min(fontSizes.body * MIN_TEXT_WIDTH_EM, contentWidth * MAX_BASIS_FRACTION),
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  action: { minWidth: 84, maxWidth: '100%', paddingHorizontal: SPACING.small },
}));
