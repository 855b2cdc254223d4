import { drawAppIcon } from '../../artwork/appIcons';
import porchlightIconUri from '../../artwork/porchlight.svg';
import { listLaunchableApps } from '../../phone/standIns/launcher';
import type { SurfaceOf } from '../../phone/Surface';
import { usePhone, usePhoneState, useRuntimeState, useSystem } from '../usePhone';
import { ClockWidget } from './ClockWidget';
import { SystemScreen } from './SystemScreen';

interface AppIconButtonProps {
  label: string;
  iconUri?: string;
  onClick(): void;
}

function AppIconButton({ label, iconUri = drawAppIcon(label), onClick }: AppIconButtonProps) {
  return (
    <button className="app-icon" onClick={onClick}>
      <img src={iconUri} alt="" />
      {label}
    </button>
  );
}

export function StandardHome() {
  const { openApp } = usePhone();
  const { surfaces } = useSystem();
  const phoneState = usePhoneState(state => state);
  const { pinnedShortcutLabel } = phoneState;
  return (
    <section className="wallpaper stack" role="dialog" aria-label="Standard home">
      <ClockWidget />
      <div className="app-grid">
        {pinnedShortcutLabel !== null && (
          <AppIconButton
            label={pinnedShortcutLabel}
            iconUri={porchlightIconUri}
            onClick={openApp}
          />
        )}
        <AppIconButton label="Porchlight" iconUri={porchlightIconUri} onClick={openApp} />
        {listLaunchableApps(phoneState).map(({ packageName, activityName, label }, index) => (
          <AppIconButton
            key={index}
            label={label}
            onClick={() => surfaces.showSurface({ kind: 'app', packageName, activityName, label })}
          />
        ))}
      </div>
    </section>
  );
}

export function RecentsScreen() {
  const { resumeApp } = usePhone();
  const { surfaces } = useSystem();
  const openedApp = useRuntimeState(runtime =>
    runtime.surfaces.find(surface => surface.kind === 'app'),
  );
  return (
    <section className="wallpaper recents stack" role="dialog" aria-label="Recent apps">
      <h2>Recent apps</h2>
      {openedApp && (
        <AppIconButton label={openedApp.label} onClick={() => surfaces.closeSurfaces('recents')} />
      )}
      <AppIconButton label="Porchlight" iconUri={porchlightIconUri} onClick={resumeApp} />
    </section>
  );
}

export function OpenedApp({ label, activityName }: SurfaceOf<'app'>) {
  return (
    <SystemScreen title={label}>
      <div className="centered stack">
        <img src={drawAppIcon(label)} alt="" width={112} />
        <p>{label} is open.</p>
        <p className="secondary-text">{activityName}</p>
      </div>
    </SystemScreen>
  );
}
