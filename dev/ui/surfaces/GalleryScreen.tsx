import { GALLERY_PICTURES } from '../../artwork/pictures';
import { UploadButton } from '../controls/UploadButton';
import { usePhone } from '../usePhone';
import { SystemScreen } from './SystemScreen';

export function GalleryScreen() {
  const { answerPrompt } = usePhone();
  return (
    <SystemScreen title="Gallery">
      <div className="picture-grid">
        {Object.entries(GALLERY_PICTURES).map(([name, uri]) => (
          <button key={name} onClick={() => answerPrompt('gallery', uri)}>
            <img src={uri} alt={`${name} picture`} />
          </button>
        ))}
      </div>
      <UploadButton
        label="Upload a picture"
        accept="image/*"
        onUpload={file => answerPrompt('gallery', URL.createObjectURL(file))}
      />
    </SystemScreen>
  );
}
