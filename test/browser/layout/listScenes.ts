import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Scene } from '../scenes/Scene';

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/** Returns the scenes of every export named `…Scenes`, so that a new file cannot be missed. */
export function listScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap(fileName => Object.entries<Scene[]>(require(join(SCENE_DIRECTORY, fileName))))
    .filter(([exportName]) => /scenes$/i.test(exportName))
    .flatMap(([, scenes]) => scenes);
}
