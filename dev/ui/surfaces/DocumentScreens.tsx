import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { UploadButton } from '../controls/UploadButton';
import { usePhone, usePhoneState } from '../usePhone';
import { DownloadLink } from './DownloadLink';
import { SystemScreen } from './SystemScreen';

/** `File.text` would strip a byte-order mark, which Android keeps. */
async function readFileText(file: File): Promise<string> {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer());
}

export function SaveDocumentScreen({ fileName, text }: SurfaceOf<'saveDocument'>) {
  const { answerPrompt } = usePhone();
  return (
    <SystemScreen title="Save to Downloads">
      <p className="list-item">
        <Glyph name="file-document-outline" />
        {fileName}
      </p>
      <span className="expanded" />
      <DownloadLink fileName={fileName} text={text} />
      <Button variant="primary" label="Save" onClick={() => answerPrompt('saveDocument', true)} />
    </SystemScreen>
  );
}

export function OpenDocumentScreen() {
  const { answerPrompt } = usePhone();
  const files = Object.entries(usePhoneState(state => state.documents));
  return (
    <SystemScreen title="Open from Downloads">
      {files.map(([fileName, text]) => (
        <button
          key={fileName}
          className="list-item"
          onClick={() => answerPrompt('openDocument', text)}
        >
          <Glyph name="file-document-outline" />
          {fileName}
        </button>
      ))}
      <p className="centered secondary-text">
        {files.length === 0 && 'No files have been saved on this phone.'}
      </p>
      <UploadButton
        label="Upload a file"
        onUpload={async file => answerPrompt('openDocument', await readFileText(file))}
      />
    </SystemScreen>
  );
}
