import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Portrait } from '../../components/Portrait';
import { PressTarget } from '../../components/PressTarget';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import type { Contact } from '../../storage/records/contact';
import { getCellWidth } from '../../utils/tileLayout';

const PHOTO_HEIGHT_RATIO = 0.8;

interface TileMapCellProps {
  position: number;
  occupant: Contact | undefined;
  isChecked: boolean;
  onPress(): unknown;
}

export function TileMapCell({ position, occupant, isChecked, onPress }: TileMapCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = occupant?.name ?? t('contacts.tiles.empty');
  const number = position + 1;
  return (
    <PressTarget
      role="radio"
      label={t('contacts.tiles.tileLabel', { name, number })}
      isChecked={isChecked}
      onPress={onPress}
      style={[styles.cell, !occupant && styles.emptyCell, isChecked && styles.checkedCell]}
    >
      {occupant ? (
        <Portrait photoUri={occupant.photoUri} style={styles.image} />
      ) : (
        <View style={styles.image}>
          <AppText variant="title" color="secondaryText" isBold>
            {String(number)}
          </AppText>
        </View>
      )}
      <View style={styles.caption}>
        <AppText
          variant="caption"
          color={isChecked ? 'onAccent' : 'text'}
          align="center"
          isBold={occupant !== undefined}
          isSingleLine
        >
          {name}
        </AppText>
      </View>
      {isChecked && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={20} color="onAccent" />
        </View>
      )}
    </PressTarget>
  );
}

const useStyles = createStyleHook(({ colors, contentWidth }) => ({
  cell: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  emptyCell: { borderStyle: 'dashed', backgroundColor: colors.panel },
  checkedCell: { borderColor: colors.accentText, backgroundColor: colors.accent },
  image: {
    height: getCellWidth(contentWidth, 3) * PHOTO_HEIGHT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { padding: 2 },
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: SPACING.tiny,
    borderBottomLeftRadius: RADII.field,
    backgroundColor: colors.accent,
  },
}));
