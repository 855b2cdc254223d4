import { Glyph } from './Glyph';

interface UploadButtonProps {
  label: string;
  accept?: string;
  onUpload(file: File): void;
}

export function UploadButton({ label, accept, onUpload }: UploadButtonProps) {
  return (
    <label className="button upload">
      <Glyph name="upload" />
      {label}
      <input
        type="file"
        accept={accept}
        onChange={({ target }) => target.files?.[0] && onUpload(target.files[0])}
      />
    </label>
  );
}
