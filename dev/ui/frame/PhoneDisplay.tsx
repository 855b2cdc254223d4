import { useRef } from 'react';
import { AppActivity } from '../../AppActivity';
import { usePhoneState, useRuntimeState, useSystem } from '../usePhone';
import { OnScreenKeyboard } from './OnScreenKeyboard';
import { SurfaceLayer } from './SurfaceLayer';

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
        <SurfaceLayer
          key={surface.kind}
          surface={surface}
          isCovered={surface !== surfaces.at(-1)}
        />
      ))}
    </div>
  );
}
