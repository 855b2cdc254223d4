import { Platform } from 'react-native';

export function getApiLevel(): number {
  return Number(Platform.Version);
}
