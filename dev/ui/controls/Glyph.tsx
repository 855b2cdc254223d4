import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type GlyphName = keyof typeof codePoints;

export function Glyph({ name }: { name: GlyphName }) {
  return (
    <span className="glyph" aria-hidden>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
