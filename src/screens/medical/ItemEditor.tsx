import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { Icon } from '../../components/Icon';
import { PressableRow } from '../../components/PressableRow';
import { joinRowLabel, RowText } from '../../components/RowText';
import { TextField } from '../../components/TextField';
import { RADII, SPACING } from '../../constants/theme';
import { useDialogs } from '../../hooks/useDialogs';
import { createStyleHook } from '../../hooks/useTheme';
import { getItemFieldKey, type TextErrors } from '../../services/medical/draftValidation';
import {
  hasItemText,
  type DraftItem,
  type ItemFieldName,
  type MedicalListName,
} from '../../services/medical/medicalDraft';
import { describeMedication } from '../../services/medical/medicalSections';
import { formatTextError } from './formatTextError';
import type { MedicalFormState } from './useMedicalForm';

const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

interface ItemEditorProps {
  listName: MedicalListName;
  item: DraftItem;
  /** The one-based position, which makes each label unique. */
  number: number;
  errors: TextErrors | undefined;
  onChange: MedicalFormState['replaceItem'];
  onRemove: MedicalFormState['removeItem'];
}

/** A stored item is a row until it is tapped, so that a long list mounts few inputs. */
export const ItemEditor = memo(function ItemEditorView({
  listName,
  item,
  number,
  errors,
  onChange,
  onRemove,
}: ItemEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestConfirmation } = useDialogs();
  const isBlank = !hasItemText(item);
  const [isStored] = useState(!isBlank);
  const [isExpanded, setIsExpanded] = useState(isBlank);
  const doseRef = useRef<TextInput>(null);
  const frequencyRef = useRef<TextInput>(null);
  const label = t(`medical.editor.itemLabels.${listName}`, { number });
  const { text, detail } = describeMedication(item);

  function getFieldProps(fieldName: ItemFieldName) {
    return {
      value: item[fieldName],
      error: formatTextError(t, errors?.[getItemFieldKey(item.id, fieldName)]),
      // Autocorrection would replace a drug's name with a similar word.
      autoCorrect: false,
      onChangeText: (value: string) => onChange(listName, { ...item, [fieldName]: value }),
    };
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('medical.editor.removeTitle', { name: text || label }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove(listName, item.id);
    }
  }

  if (!isExpanded) {
    return (
      <PressableRow
        label={t('medical.editor.editItem', { label, name: joinRowLabel(text, detail) })}
        onPress={() => setIsExpanded(true)}
      >
        <RowText title={text} detail={detail} />
        <Icon name="pencil" size={28} color="secondaryText" />
      </PressableRow>
    );
  }
  const isMedication = listName === 'medications';
  return (
    <View style={[styles.card, isBlank && styles.blankCard]}>
      <TextField
        {...getFieldProps('name')}
        {...(isMedication && NEXT_KEY_PROPS)}
        label={label}
        placeholder={t('medical.editor.typeToAdd')}
        autoFocus={isStored}
        onSubmitEditing={() => doseRef.current?.focus()}
      />
      {isMedication && !isBlank && (
        <>
          <TextField
            {...getFieldProps('dose')}
            {...NEXT_KEY_PROPS}
            ref={doseRef}
            label={t('medical.editor.dose', { number })}
            hint={t('medical.editor.doseExample')}
            autoCapitalize="none"
            onSubmitEditing={() => frequencyRef.current?.focus()}
          />
          <TextField
            {...getFieldProps('frequency')}
            ref={frequencyRef}
            label={t('medical.editor.frequency', { number })}
            hint={t('medical.editor.frequencyExample')}
          />
        </>
      )}
      {!isBlank && (
        <BigButton
          label={t('common.remove')}
          accessibilityLabel={t('medical.editor.removeItem', { label })}
          icon="delete"
          size="minimum"
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingTop: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
  blankCard: { borderStyle: 'dashed', borderColor: colors.accentText },
}));
