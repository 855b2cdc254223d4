import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { usePhone } from '../usePhone';

/** A full-screen page of another app. */
export function SystemScreen({ title, children }: { title: string; children: ReactNode }) {
  const { pressBack } = usePhone();
  return (
    <section className="system-screen system-theme" role="dialog" aria-label={title}>
      <div className="app-bar">
        <Button variant="icon" icon="arrow-left" label="Close" onClick={pressBack} />
        <h2>{title}</h2>
      </div>
      <div className="system-content stack">{children}</div>
    </section>
  );
}
