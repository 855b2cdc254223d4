import { ConditionsCard } from './ConditionsCard';
import { LogCard } from './LogCard';
import { PanelHeader } from './PanelHeader';
import { PeopleCard } from './PeopleCard';
import { ProcessCard } from './ProcessCard';

/** Controls the simulated phone's environment, and shows what the app sends. */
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
