import { useEffect, useState } from 'react';
import { Glyph } from '../controls/Glyph';

export function DownloadLink({ fileName, text }: { fileName: string; text: string }) {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    const objectUrl = URL.createObjectURL(new Blob([text]));
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [text]);

  return (
    <a className="button" href={url} download={fileName}>
      <Glyph name="download" />
      Download to this computer
    </a>
  );
}
