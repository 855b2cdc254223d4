import { useState } from 'react';
import { AppControls } from './AppControls';
import { Card } from './Card';
import {
  DisplayControls,
  NetworkControls,
  PermissionControls,
  HardwareControls,
} from './ConditionControls';
import { PositionControls } from './PositionControls';

const CONTROLS_BY_SECTION = {
  Network: NetworkControls,
  Position: PositionControls,
  Hardware: HardwareControls,
  Permissions: PermissionControls,
  Apps: AppControls,
  Display: DisplayControls,
};

type SectionName = keyof typeof CONTROLS_BY_SECTION;

const SECTION_NAMES = Object.keys(CONTROLS_BY_SECTION) as SectionName[];

export function ConditionsCard() {
  const [selectedName, setSelectedName] = useState<SectionName>('Network');
  const Controls = CONTROLS_BY_SECTION[selectedName];
  return (
    <Card title="Conditions">
      <div className="segmented-control">
        {SECTION_NAMES.map(name => (
          <button
            key={name}
            aria-pressed={name === selectedName}
            onClick={() => setSelectedName(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <Controls />
    </Card>
  );
}
