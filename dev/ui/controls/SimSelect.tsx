import { assignSimRegion, SIM_PATCHES } from '../../phone/PhoneConfig';
import { usePhoneState } from '../usePhone';
import { PatchSelect } from './PatchSelect';

export function SimSelect() {
  const region = usePhoneState(state => state.region);
  const { single, dualAskEveryTime: dual, none } = SIM_PATCHES;
  return (
    <PatchSelect
      label="SIM cards"
      patchesByOption={{
        'One SIM': { ...single, simCards: assignSimRegion(single.simCards, region) },
        'Two SIMs, ask every time': { ...dual, simCards: assignSimRegion(dual.simCards, region) },
        'No SIM': none,
      }}
    />
  );
}
