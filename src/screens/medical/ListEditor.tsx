import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { SectionHeading } from '../../components/SectionHeading';
import { MAX_MEDICAL_LIST_LENGTH } from '../../constants/medical';
import { hasItemText, type MedicalListName } from '../../services/medical/medicalDraft';
import { ItemEditor } from './ItemEditor';
import type { MedicalFormState } from './useMedicalForm';

interface ListEditorProps {
  form: MedicalFormState;
  listName: MedicalListName;
}

export function ListEditor({ form, listName }: ListEditorProps) {
  const { t } = useTranslation();
  const items = form.draft[listName];
  return (
    <>
      <SectionHeading>{t(`medical.sections.${listName}`)}</SectionHeading>
      {items.map((item, index) => (
        <ItemEditor
          key={item.id}
          listName={listName}
          item={item}
          number={index + 1}
          errors={form.errors.text}
          onChange={form.replaceItem}
          onRemove={form.removeItem}
        />
      ))}
      {items.every(hasItemText) && (
        <Paragraph>{t('medical.editor.listFull', { maximum: MAX_MEDICAL_LIST_LENGTH })}</Paragraph>
      )}
    </>
  );
}
