import { useRef, useState } from 'react';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { AddressBookImport, type ImportedFields } from './AddressBookImport';
import { ContactForm } from './ContactForm';
import type { ContactRouteParams } from './routes';
import { useContactEditor } from './useContactEditor';

export function ContactEditorScreen({ route }: ScreenProps<ContactRouteParams['ContactEditor']>) {
  const editor = useContactEditor(route.params);
  const requestPermission = useRequestPermission();
  const [isImporting, setIsImporting] = useState(false);
  const [isImportDenied, setIsImportDenied] = useState(false);
  const importedPhotoUriRef = useRef<string | null>(null);

  async function startImport(): Promise<void> {
    const isGranted = await requestPermission('contacts');
    setIsImporting(isGranted);
    setIsImportDenied(!isGranted);
  }

  function finishImport(fields: ImportedFields): void {
    // A photo that the helper chose is kept, but not the face of a previously imported person.
    const { photoUri } = editor.form.draft;
    const chosenPhotoUri = photoUri === importedPhotoUriRef.current ? null : photoUri;
    importedPhotoUriRef.current = fields.photoUri;
    editor.importFields({ ...fields, photoUri: chosenPhotoUri ?? fields.photoUri });
    setIsImporting(false);
  }

  return isImporting ? (
    <AddressBookImport onImport={finishImport} onCancel={() => setIsImporting(false)} />
  ) : (
    <ContactForm editor={editor} isImportDenied={isImportDenied} onStartImport={startImport} />
  );
}
