import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './bundle.mjs';
import { checkKotlinStyle, checkKotlinTypes } from './kotlin.mjs';
import { checkXml } from './xml.mjs';

/** Each check takes a temporary directory, and returns its errors or throws one. */
const CHECKS = {
  xml: checkXml,
  ktlint: checkKotlinStyle,
  kotlinc: checkKotlinTypes,
  bundle: checkBundle,
};

function runCheck(name) {
  if (!Object.hasOwn(CHECKS, name)) {
    return [`Unknown check. Expected one of: ${Object.keys(CHECKS).join(', ')}`];
  }
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'check-android-'));
  try {
    return CHECKS[name](outputDirectory);
  } catch (error) {
    return [error.message];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const errors = runCheck(name);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}
