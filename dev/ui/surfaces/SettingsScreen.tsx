import type { ReactElement } from 'react';
import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import { ConfigSwitch } from '../controls/ConfigSwitch';
import { PERMISSION_NAMES, PermissionSwitch } from '../controls/PermissionSwitch';
import { SimSelect } from '../controls/SimSelect';
import { usePhone, usePhoneState } from '../usePhone';
import { SystemDialog } from './SystemDialog';
import { SystemScreen } from './SystemScreen';

function AppInfoScreen() {
  const phone = usePhone();
  const isSmsRestricted = usePhoneState(state => state.isSmsRestricted);
  return (
    <SystemScreen title="App info">
      {isSmsRestricted && (
        <Button
          icon="dots-vertical"
          label="Allow restricted settings"
          onClick={() => phone.set({ isSmsRestricted: false })}
        />
      )}
      <h3>Permissions</h3>
      {PERMISSION_NAMES.map(name => (
        <PermissionSwitch key={name} name={name} />
      ))}
      <ConfigSwitch field="isLocationPrecise" />
      <ConfigSwitch field="isPermissionAutoResetOn" />
      <h3>Battery</h3>
      <ConfigSwitch field="isBatteryExempt" />
      <ConfigSwitch field="isBackgroundRestricted" />
    </SystemScreen>
  );
}

function BatteryExemptionDialog() {
  const phone = usePhone();

  function grantExemption(): void {
    phone.set({ isBatteryExempt: true, isBackgroundRestricted: false });
    phone.answerPrompt('settings', null);
  }

  return (
    <SystemDialog icon="battery-heart-variant" title="Let Porchlight always run in the background?">
      <Button label="Allow" onClick={grantExemption} />
      <Button label="Don't allow" onClick={() => phone.answerPrompt('settings', null)} />
    </SystemDialog>
  );
}

export function SettingsScreen({ page }: SurfaceOf<'settings'>): ReactElement {
  switch (page) {
    case 'app_details':
      return <AppInfoScreen />;
    case 'battery_exemption':
      return <BatteryExemptionDialog />;
    case 'battery_saver':
      return (
        <SystemScreen title="Battery">
          <ConfigSwitch field="isPowerSaveBlockingLocation" />
        </SystemScreen>
      );
    case 'location':
      return (
        <SystemScreen title="Location">
          <ConfigSwitch field="locationOn" />
        </SystemScreen>
      );
    case 'notifications':
      return (
        <SystemScreen title="App notifications">
          <PermissionSwitch name="notifications" />
          <ConfigSwitch field="isMedicalIdChannelBlocked" />
        </SystemScreen>
      );
    case 'airplane_mode':
    case 'mobile_network':
      return (
        <SystemScreen title="Network">
          <ConfigSwitch field="isAirplaneModeOn" />
          <SimSelect />
        </SystemScreen>
      );
    case 'sound':
      return (
        <SystemScreen title="Sound">
          <ConfigSwitch field="isRingerOff" />
          <ConfigSwitch field="isDoNotDisturbOn" />
        </SystemScreen>
      );
  }
}
