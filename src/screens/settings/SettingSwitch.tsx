import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from './useSetting';

interface SettingSwitchProps {
  name: 'hidesEmptyTiles' | 'requiresPinToSwitchHome' | 'speaksButtonNames';
  title: string;
  detail?: string;
}

export function SettingSwitch({ name, title, detail }: SettingSwitchProps) {
  const [isOn, saveIsOn] = useSetting(name);
  return <SwitchRow title={title} detail={detail} isOn={isOn} onChange={saveIsOn} />;
}
