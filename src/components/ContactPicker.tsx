import { useTheme } from '../hooks/useTheme';
import type { Contact } from '../storage/records/contact';
import {
  getCellWidth,
  getTileColumnCount,
  getTileHeight,
  PICKER_PHOTO_HEIGHT_RATIO,
} from '../utils/tileLayout';
import { ContactTile } from './ContactTile';
import { Grid } from './Grid';

interface ContactPickerProps<Item extends Contact> {
  contacts: Item[];
  onPick(contact: Item): unknown;
  /** Makes the tiles checkboxes. */
  checkedIds?: string[];
}

/** A grid of faces to choose from. */
export function ContactPicker<Item extends Contact>({
  contacts,
  onPick,
  checkedIds,
}: ContactPickerProps<Item>) {
  const theme = useTheme();
  const columnCount = getTileColumnCount(theme, theme.contentWidth);
  const photoHeight = getCellWidth(theme.contentWidth, columnCount) * PICKER_PHOTO_HEIGHT_RATIO;
  return (
    <Grid columnCount={columnCount} rowStyle={{ height: getTileHeight(theme, photoHeight) }}>
      {contacts.map(contact => (
        <ContactTile
          key={contact.id}
          contact={contact}
          isChecked={checkedIds?.includes(contact.id)}
          onPress={() => onPick(contact)}
        />
      ))}
    </Grid>
  );
}
