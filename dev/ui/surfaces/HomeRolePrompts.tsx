import porchlightIconUri from '../../artwork/porchlight.svg';
import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { usePhone, usePhoneState } from '../usePhone';
import { SystemDialog } from './SystemDialog';
import { SystemScreen } from './SystemScreen';

const HOME_APPS = [
  { label: 'Porchlight', isPorchlight: true },
  { label: 'Standard home', isPorchlight: false },
];

export function HomeRoleDialog() {
  const { answerPrompt } = usePhone();
  return (
    <SystemDialog icon="home" title="Set Porchlight as your default home app?">
      <Button label="Set as default" onClick={() => answerPrompt('homeRole', true)} />
      <Button label="Cancel" onClick={() => answerPrompt('homeRole', false)} />
    </SystemDialog>
  );
}

export function PinShortcutDialog({ label }: SurfaceOf<'pinShortcut'>) {
  const { answerPrompt } = usePhone();
  return (
    <SystemDialog icon="pin" title="Add to home screen?">
      <div className="app-icon">
        <img src={porchlightIconUri} alt="" />
        {label}
      </div>
      <Button label="Add" onClick={() => answerPrompt('pinShortcut', true)} />
      <Button label="Cancel" onClick={() => answerPrompt('pinShortcut', false)} />
    </SystemDialog>
  );
}

export function HomeChooserScreen() {
  const { answerPrompt } = usePhone();
  const isDefaultHome = usePhoneState(state => state.isDefaultHome);
  return (
    <SystemScreen title="Default home app">
      {HOME_APPS.map(({ label, isPorchlight }) => (
        <button
          key={label}
          className="list-item"
          aria-pressed={isPorchlight === isDefaultHome}
          onClick={() => answerPrompt('homeChooser', isPorchlight)}
        >
          <Glyph name={isPorchlight === isDefaultHome ? 'radiobox-marked' : 'radiobox-blank'} />
          {label}
        </button>
      ))}
    </SystemScreen>
  );
}
