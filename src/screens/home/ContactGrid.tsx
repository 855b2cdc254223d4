import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddTile } from '../../components/AddTile';
import { ContactTile } from '../../components/ContactTile';
import { Grid } from '../../components/Grid';
import { useStoredData } from '../../hooks/useStoredData';
import { useTheme } from '../../hooks/useTheme';
import { TILE_POSITIONS } from '../../services/contacts/tilePlacement';
import { getContactGridLayout } from './homeLayout';

export const ContactGrid = memo(function ContactGridView() {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const contacts = useStoredData(data => data.contacts);
  const hidesEmptyTiles = useStoredData(data => data.settings.hidesEmptyTiles);

  const tiles = TILE_POSITIONS.map(tilePosition => ({
    tilePosition,
    contact: contacts.find(contact => contact.tilePosition === tilePosition),
  })).filter(({ contact }) => contact !== undefined || !hidesEmptyTiles);
  const { columnCount, minHeight, maxHeight } = getContactGridLayout(
    theme,
    Math.max(1, tiles.length),
  );

  return (
    <Grid
      columnCount={columnCount}
      style={styles.grid}
      rowStyle={[styles.row, { minHeight, maxHeight }]}
    >
      {tiles.map(({ tilePosition, contact }) =>
        contact ? (
          <ContactTile
            key={tilePosition}
            contact={contact}
            onPress={() => navigation.navigate('ContactAction', { contactId: contact.id })}
          />
        ) : (
          <AddTile
            key={tilePosition}
            icon="account-plus-outline"
            accessibilityLabel={t('home.addContact', { number: tilePosition + 1 })}
            onPress={() => navigation.navigate('ContactEditor', { tilePosition })}
          />
        ),
      )}
    </Grid>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1, justifyContent: 'center' },
  row: { flex: 1 },
});
