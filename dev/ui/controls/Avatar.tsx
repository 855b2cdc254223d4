import { Glyph } from './Glyph';

export function Avatar({ photoUri }: { photoUri?: string }) {
  return (
    <span className="avatar">
      {photoUri === undefined ? <Glyph name="account" /> : <img src={photoUri} alt="" />}
    </span>
  );
}
