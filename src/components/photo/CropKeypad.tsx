import { useTranslation } from 'react-i18next';
import { RADII, SPACING } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import type { CropRegion, SourceImage } from '../../device/PhotoLibrary';
import { createStyleHook } from '../../hooks/useTheme';
import { adjustRegion, type CropAdjustment } from '../../utils/cropRegion';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { Icon, type IconName } from '../Icon';
import { PressTarget } from '../PressTarget';

/** In three columns, the arrows have the layout of a keyboard's arrow keys. */
const KEYS: { adjustment: CropAdjustment; icon: IconName }[] = [
  { adjustment: 'zoomOut', icon: 'magnify-minus-outline' },
  { adjustment: 'up', icon: 'arrow-up-bold' },
  { adjustment: 'zoomIn', icon: 'magnify-plus-outline' },
  { adjustment: 'left', icon: 'arrow-left-bold' },
  { adjustment: 'down', icon: 'arrow-down-bold' },
  { adjustment: 'right', icon: 'arrow-right-bold' },
];

interface CropKeypadProps {
  image: SourceImage;
  region: CropRegion;
  onChange(region: CropRegion): void;
}

export function CropKeypad({ image, region, onChange }: CropKeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Grid columnCount={3}>
      {KEYS.map(({ adjustment, icon }) => {
        const label = t(`contacts.photo.adjustments.${adjustment}`);
        const adjustedRegion = adjustRegion(image, region, adjustment);
        const isDisabled = adjustedRegion === null;
        const color = isDisabled ? 'disabledText' : 'text';
        return (
          <PressTarget
            key={adjustment}
            label={label}
            repeatGroup="crop"
            isDisabled={isDisabled}
            onPress={() => onChange(adjustedRegion ?? region)}
            style={[styles.key, isDisabled && styles.disabledKey]}
          >
            <Icon name={icon} size={28} color={color} />
            <AppText variant="caption" color={color} align="center" isBold>
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </Grid>
  );
}

const useStyles = createStyleHook(({ colors, sizeScale }) => ({
  key: {
    flexGrow: 1,
    minHeight: TARGET_SIZES.regular * sizeScale,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.tiny,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  disabledKey: { borderColor: colors.panelBorder, backgroundColor: colors.page },
}));
