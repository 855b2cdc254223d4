import type { TFunction } from 'i18next';
import type { SimCard } from '../../device/DeviceStatus';

/** Includes the slot number, because two SIMs of one carrier have the same `label`. */
export function formatSimLabel(t: TFunction, { slotIndex, label }: SimCard): string {
  const number = slotIndex + 1;
  return label.trim() === ''
    ? t('safety.sim.unnamedCard', { number })
    : t('safety.sim.card', { number, label });
}
