import { ConditionsCard } from './ConditionsCard';
import { LogCard } from './LogCard';
import { PanelHeader } from './PanelHeader';
import { PeopleCard } from './PeopleCard';
import { ProcessCard } from './ProcessCard';

/** Plays the world outside the phone. */
export function Panel() {
  return (
    <aside className="panel" aria-label="Simulator controls">
      <PanelHeader />
      <div className="stack">
        <PeopleCard />
        <LogCard />
      </div>
      <div className="stack">
        <ProcessCard />
        <ConditionsCard />
      </div>
    </aside>
  );
}
