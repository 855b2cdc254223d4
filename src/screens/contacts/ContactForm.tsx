import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { ErrorText } from '../../components/ErrorText';
import { PhoneField } from '../../components/PhoneField';
import { PhotoField } from '../../components/photo/PhotoField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useStoredData } from '../../hooks/useStoredData';
import { isUsedForSharing } from '../../services/contacts/contactReferences';
import { countCharacters, normalizeLine } from '../../utils/text';
import { SosSwitch } from './SosSwitch';
import { TileMap } from './TileMap';
import type { ContactEditor } from './useContactEditor';

interface ContactFormProps {
  editor: ContactEditor;
  isImportDenied: boolean;
  onStartImport(): unknown;
}

export function ContactForm({ editor, isImportDenied, onStartImport }: ContactFormProps) {
  const { t } = useTranslation();
  const { initialContact, isNew, draft, errors, updateDraft } = editor;
  const isSharingRecipient = useStoredData(data => isUsedForSharing(data, initialContact));
  const phoneInputRef = useRef<TextInput>(null);
  const normalizedName = normalizeLine(draft.name);
  const nameLengths = { length: countCharacters(normalizedName), limit: MAX_NAME_LENGTH };

  const saveButton = (
    <BigButton
      label={t('common.save')}
      icon="check"
      variant="primary"
      onPress={editor.submitDraft}
    />
  );
  return (
    <Screen
      title={isNew ? t('contacts.editor.addTitle') : t('contacts.editor.editTitle')}
      barAction={saveButton}
    >
      {isNew && (
        <BigButton
          label={t('contacts.import.open')}
          icon="contacts"
          variant="outlined"
          size="minimum"
          onPress={onStartImport}
        />
      )}
      {isImportDenied && <ErrorText>{t('contacts.import.denied')}</ErrorText>}
      {/* Remounting makes an unchanged error scroll into view and be announced again. */}
      <Fragment key={editor.failedSubmitCount}>
        <TextField
          label={t('contacts.editor.name')}
          value={draft.name}
          error={errors.name && t(`contacts.nameErrors.${errors.name}`, nameLengths)}
          onChangeText={name => updateDraft({ name })}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current?.focus()}
        />
        <PhoneField
          ref={phoneInputRef}
          hint={isSharingRecipient ? t('contacts.editor.linkedPhoneHint') : undefined}
          value={draft.phone}
          error={errors.phone}
          onChangeText={phone => updateDraft({ phone })}
        />
        <SosSwitch
          membership={editor.sosMembership}
          value={draft.isSosRecipient}
          onChange={isSosRecipient => updateDraft({ isSosRecipient })}
        />
        <PhotoField photoUri={draft.photoUri} onChange={photoUri => updateDraft({ photoUri })} />
        <TextField
          label={t('contacts.editor.email')}
          value={draft.email}
          error={errors.email && t(`contacts.emailErrors.${errors.email}`)}
          onChangeText={email => updateDraft({ email })}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Fragment>
      <TileMap
        contact={{
          ...initialContact,
          name: normalizedName || t('contacts.tiles.newPerson'),
          photoUri: draft.photoUri,
          tilePosition: draft.tilePosition,
        }}
        vacatedPosition={initialContact.tilePosition}
        onChange={tilePosition => updateDraft({ tilePosition })}
      />
      {!isNew && (
        <BigButton
          label={t('contacts.editor.delete')}
          icon="delete"
          variant="danger"
          size="minimum"
          onPress={editor.confirmDeletion}
          style={styles.deleteButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.large },
});
