import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Portrait } from '../../components/Portrait';
import { PressTarget } from '../../components/PressTarget';
import { TileCheckMark } from '../../components/TileCheckMark';
import { RADII } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import type { Contact } from '../../storage/records/contact';
import { getCellWidth, PICKER_PHOTO_HEIGHT_RATIO } from '../../utils/tileLayout';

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
      {isChecked && <TileCheckMark size={20} />}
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
    height: getCellWidth(contentWidth, 3) * PICKER_PHOTO_HEIGHT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { padding: 2 },
}));
