import { useState } from 'react';
import { drawAppIcon } from '../../artwork/appIcons';
import { createApp } from '../../presets/apps';
import { Button } from '../controls/Button';
import { ConfigSwitch } from '../controls/ConfigSwitch';
import { InputField } from '../controls/InputField';
import { Switch } from '../controls/Switch';
import { usePhone, usePhoneState } from '../usePhone';

const MAX_VISIBLE_APPS = 100;

export function AppControls() {
  const phone = usePhone();
  const apps = usePhoneState(state => state.apps);
  const unavailablePackages = usePhoneState(state => state.unavailablePackages);
  const [newLabel, setNewLabel] = useState('');

  function listOtherApps(packageName: string) {
    return apps.filter(app => app.packageName !== packageName);
  }

  function installApp(): void {
    const app = createApp(newLabel.trim());
    phone.set({ apps: [app, ...listOtherApps(app.packageName)] });
    setNewLabel('');
  }

  function setAvailability(packageName: string, isAvailable: boolean): void {
    const otherPackages = unavailablePackages.filter(name => name !== packageName);
    phone.set({
      unavailablePackages: isAvailable ? otherPackages : [...otherPackages, packageName],
    });
  }

  return (
    <>
      <ConfigSwitch field="isDefaultHome" />
      <ConfigSwitch field="isAppScanFailing" />
      <form className="field-row" action={installApp}>
        <InputField label="Name of a new app" value={newLabel} onChange={setNewLabel} />
        <Button label="Install" isDisabled={newLabel.trim() === ''} />
      </form>
      <p className="secondary-text">
        An app that is switched off is installed but unavailable, as during an update.
      </p>
      <ul className="row-list">
        {apps.slice(0, MAX_VISIBLE_APPS).map(({ packageName, label }, index) => (
          <li key={index}>
            <img src={drawAppIcon(label)} alt="" width={28} height={28} />
            <div className="expanded">
              <Switch
                label={label}
                isOn={!unavailablePackages.includes(packageName)}
                onChange={isOn => setAvailability(packageName, isOn)}
              />
            </div>
            <Button
              variant="icon"
              icon="delete-outline"
              label={`Uninstall ${label}`}
              onClick={() => phone.set({ apps: listOtherApps(packageName) })}
            />
          </li>
        ))}
      </ul>
    </>
  );
}
