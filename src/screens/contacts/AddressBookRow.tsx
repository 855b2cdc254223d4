import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { joinRowLabel, RowText } from '../../components/RowText';
import { SearchResultRow } from '../../components/SearchResultRow';
import { RADII, SPACING } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import type { AddressBookEntry } from '../../device/AddressBook';
import { useRegion } from '../../hooks/useRegion';
import { getEntryTitle, listPhoneChoices } from '../../services/contacts/addressBookImport';

export const MIN_ROW_HEIGHT = TARGET_SIZES.minimum + 2 * SPACING.gap;

interface AddressBookRowProps {
  entry: AddressBookEntry;
  onSelect(entry: AddressBookEntry): unknown;
}

export const AddressBookRow = memo(function AddressBookRowView({
  entry,
  onSelect,
}: AddressBookRowProps) {
  const { t } = useTranslation();
  const phones = listPhoneChoices(entry, useRegion());
  const title = getEntryTitle(entry);
  const summary =
    phones.length > 1
      ? t('contacts.import.numberCount', { count: phones.length })
      : (phones[0]?.number ?? entry.emails[0]);
  const detail = summary === title ? undefined : summary;
  return (
    <SearchResultRow label={joinRowLabel(title, detail)} onPress={() => onSelect(entry)}>
      <View aria-hidden style={styles.avatar}>
        <Avatar photoUri={null} />
        {entry.photoUri !== null && (
          <Image
            source={{ uri: entry.photoUri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <RowText title={title} detail={detail} />
    </SearchResultRow>
  );
});

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', borderRadius: RADII.field },
});
