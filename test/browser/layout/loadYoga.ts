import { dirname, join } from 'node:path';
import type { JSHandle, Page } from '@playwright/test';
import type { Yoga } from 'yoga-layout/load';

const URL_PREFIX = '/yoga-layout/';
const DIST_DIRECTORY = join(dirname(require.resolve('yoga-layout')), '..');

/** Imports the WebAssembly build of Yoga, React Native's layout engine, into `page`. */
export async function loadYoga(page: Page): Promise<JSHandle<Yoga>> {
  await page.route(`${URL_PREFIX}**`, route =>
    route.fulfill({ path: join(DIST_DIRECTORY, route.request().url().split(URL_PREFIX)[1]) }),
  );
  return page.evaluateHandle(`import('${URL_PREFIX}src/index.js').then(yoga => yoga.default)`);
}
