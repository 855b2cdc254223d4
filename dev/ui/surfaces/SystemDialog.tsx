import type { ReactNode } from 'react';
import { Glyph, type GlyphName } from '../controls/Glyph';

interface SystemDialogProps {
  icon: GlyphName;
  title: string;
  children: ReactNode;
}

export function SystemDialog({ icon, title, children }: SystemDialogProps) {
  return (
    <div className="scrim">
      <section className="system-dialog system-theme stack" role="dialog" aria-label={title}>
        <Glyph name={icon} />
        <h2>{title}</h2>
        {children}
      </section>
    </div>
  );
}
