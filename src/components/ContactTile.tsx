import { memo } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import type { Contact } from '../storage/records/contact';
import { AppText } from './AppText';
import { Portrait } from './Portrait';
import { PressTarget } from './PressTarget';
import { TileCheckMark } from './TileCheckMark';

interface ContactTileProps {
  contact: Contact;
  onPress(): unknown;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
}

export const ContactTile = memo(function ContactTileView({
  contact,
  onPress,
  isChecked,
}: ContactTileProps) {
  const styles = useStyles();
  return (
    <PressTarget
      role={isChecked === undefined ? 'button' : 'checkbox'}
      label={contact.name}
      isChecked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <Portrait photoUri={contact.photoUri} style={styles.portrait} />
      <View style={styles.caption}>
        <AppText
          variant="label"
          color={isChecked ? 'onAccent' : 'text'}
          align="center"
          isBold
          isSingleLine
        >
          {contact.name}
        </AppText>
      </View>
      {isChecked && <TileCheckMark size={24} />}
    </PressTarget>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  checkedTile: { borderWidth: 3, borderColor: colors.accentText, backgroundColor: colors.accent },
  portrait: { flex: 1 },
  caption: { padding: 2 },
}));
