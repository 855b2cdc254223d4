import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../components/FieldLabel';
import { Grid } from '../../components/Grid';
import { PinnedArea } from '../../components/PinnedArea';
import { RadioRow } from '../../components/RadioRow';
import { SPACING } from '../../constants/theme';
import { useDialogs } from '../../hooks/useDialogs';
import { useStoredData } from '../../hooks/useStoredData';
import { findFreeTile, placeContact, TILE_POSITIONS } from '../../services/contacts/tilePlacement';
import type { Contact } from '../../storage/records/contact';
import { TileMapCell } from './TileMapCell';

interface TileMapProps {
  /** With the draft's values. */
  contact: Contact;
  /** The tile for a contact that `contact` displaces. */
  vacatedPosition: number | null;
  onChange(tilePosition: number | null): void;
}

/** Shows Home's tiles as they will be after saving, and picks the one for `contact`. */
export function TileMap({ contact, vacatedPosition, onChange }: TileMapProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const storedContacts = useStoredData(data => data.contacts);
  const previewContacts = placeContact(storedContacts, contact, vacatedPosition);
  const hasTile = contact.tilePosition !== null;
  const isHomeFull = findFreeTile(previewContacts, null) === null;

  function confirmSwap({ id, name, tilePosition }: Contact): Promise<boolean> {
    const swapped = placeContact(storedContacts, { ...contact, tilePosition }, vacatedPosition);
    const newPosition = swapped.find(other => other.id === id)?.tilePosition ?? null;
    return requestConfirmation({
      title: t('contacts.tiles.swapTitle', { name }),
      message:
        newPosition === null
          ? t('contacts.tiles.swapOffHomeMessage', { name })
          : t('contacts.tiles.swapMessage', { name, number: newPosition + 1 }),
      confirmLabel: t('contacts.tiles.swap'),
    });
  }

  async function selectTile(position: number): Promise<void> {
    const occupant = storedContacts.find(
      ({ id, tilePosition }) => tilePosition === position && id !== contact.id,
    );
    if (position !== contact.tilePosition && (!occupant || (await confirmSwap(occupant)))) {
      onChange(position);
    }
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label={t('contacts.tiles.label')}
        hint={isHomeFull && !hasTile ? t('contacts.tiles.fullHint') : undefined}
      />
      <View role="radiogroup" aria-label={t('contacts.tiles.label')} style={styles.choices}>
        {/* The map keeps three columns, so its text grows as little as a pinned button's. */}
        <PinnedArea>
          <Grid columnCount={3}>
            {TILE_POSITIONS.map(position => (
              <TileMapCell
                key={position}
                position={position}
                occupant={previewContacts.find(({ tilePosition }) => tilePosition === position)}
                isChecked={position === contact.tilePosition}
                onPress={() => selectTile(position)}
              />
            ))}
          </Grid>
        </PinnedArea>
        <RadioRow
          title={t('contacts.tiles.notOnHome')}
          isChecked={!hasTile}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  choices: { gap: SPACING.gap },
});
