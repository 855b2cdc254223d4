import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { DeferredContent } from '../../components/DeferredContent';
import { ErrorText } from '../../components/ErrorText';
import { FormScreen } from '../../components/FormScreen';
import { NameField } from '../../components/NameField';
import { PhoneField } from '../../components/PhoneField';
import { PhotoField } from '../../components/photo/PhotoField';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/theme';
import { useStoredData } from '../../hooks/useStoredData';
import { isUsedForSharing } from '../../services/contacts/contactReferences';
import { normalizeLine } from '../../utils/text';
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
  const { form, initialContact, isNew } = editor;
  const { draft, errors, updateDraft } = form;
  const isSharingRecipient = useStoredData(data => isUsedForSharing(data, initialContact));
  const phoneInputRef = useRef<TextInput>(null);
  return (
    <FormScreen
      form={form}
      title={isNew ? t('contacts.editor.addTitle') : t('contacts.editor.editTitle')}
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
      <NameField
        value={draft.name}
        error={errors.name}
        onChangeText={name => updateDraft({ name })}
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
      <DeferredContent>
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
        <TileMap
          contact={{
            ...initialContact,
            name: normalizeLine(draft.name) || t('contacts.tiles.newPerson'),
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
      </DeferredContent>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.large },
});
