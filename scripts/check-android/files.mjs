import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const SOURCE_DIRECTORY = 'android/app/src';

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(file => file.endsWith(extension))
    .map(file => path.join(directory, file));
}

export function readText(file) {
  return readFileSync(file, 'utf8');
}
