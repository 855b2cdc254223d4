import { useId } from 'react';
import porchlightIconUri from '../../artwork/porchlight.svg';
import { loadPreset } from '../../browser/browserSystem';
import { SAMPLE_PIN, SAMPLE_PIN_SETTINGS } from '../../presets/samplePin';
import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { usePhone, usePhoneState } from '../usePhone';

export function PanelHeader() {
  const phone = usePhone();
  const resetMenuId = useId();
  const hasSamplePin = usePhoneState(state =>
    state.storage.settings?.includes(SAMPLE_PIN_SETTINGS.pinHash),
  );

  function clearAppData(): void {
    phone.clearAppData();
    window.location.reload();
  }

  return (
    <div className="panel-header">
      <img src={porchlightIconUri} alt="" width={52} height={52} />
      <div className="panel-title">
        <h1>Porchlight</h1>
        <p className="secondary-text">A simulated phone. No real text or call is made.</p>
      </div>
      {hasSamplePin && (
        <p className="pin-hint">
          <Glyph name="lock" />
          Setup PIN <strong>{SAMPLE_PIN}</strong>
        </p>
      )}
      <button className="button" popoverTarget={resetMenuId}>
        <Glyph name="cellphone-cog" />
        Change phone
      </button>
      <div id={resetMenuId} className="card" popover="auto">
        <div className="stack">
          <h2>Change phone</h2>
          <p className="secondary-text">Each choice erases what is set up in Porchlight now.</p>
          <Button label="Sample household" onClick={() => loadPreset('sample')} />
          <Button label="Fresh install" onClick={() => loadPreset('fresh')} />
          <Button label="Sample with 2,000 apps" onClick={() => loadPreset('large')} />
          <Button label="Clear app data, keep Downloads" onClick={clearAppData} />
          <button className="button primary" popoverTarget={resetMenuId}>
            Keep this phone
          </button>
        </div>
      </div>
    </div>
  );
}
