import { useRef } from 'react';
import { AppActivity } from '../../AppActivity';
import { SurfaceView } from '../surfaces/SurfaceView';
import { usePhoneState, useRuntimeState, useSystem } from '../usePhone';
import { OnScreenKeyboard } from './OnScreenKeyboard';

/** The app with the system's surfaces above it. Only the top layer takes input. */
export function PhoneDisplay() {
  const system = useSystem();
  const surfaces = useRuntimeState(runtime => runtime.surfaces);
  const hasOnScreenKeyboard = usePhoneState(state => state.hasOnScreenKeyboard);
  const appWindowRef = useRef<HTMLDivElement>(null);

  return (
    <div className="phone-display">
      <div
        ref={appWindowRef}
        className="display-layer"
        data-testid="app-window"
        inert={surfaces.length > 0}
      >
        <AppActivity system={system} />
      </div>
      {hasOnScreenKeyboard && <OnScreenKeyboard appWindowRef={appWindowRef} />}
      {surfaces.map(surface => (
        <div key={surface.kind} className="display-layer" inert={surface !== surfaces.at(-1)}>
          <SurfaceView surface={surface} />
        </div>
      ))}
    </div>
  );
}
