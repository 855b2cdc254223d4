import type { StoredData } from '../../src/storage/tables';
import type { PhoneState } from '../phone/PhoneState';

export interface Preset {
  data: Partial<StoredData>;
  state: Partial<PhoneState>;
}
