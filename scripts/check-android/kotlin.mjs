import path from 'node:path';
import { captureCommand, runCommand, runNodeScript } from './commands.mjs';
import { listFiles, readText, SOURCE_DIRECTORY } from './files.mjs';
import { findSdkIndependentErrors } from './kotlinDiagnostics.mjs';

const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java`;
const PACKAGE_FILE = `${KOTLIN_DIRECTORY}/app/porchlight/PorchlightPackage.kt`;

/** Returns the directory of the generated Java classes. */
function generateSpecs(outputDirectory) {
  const { name, jsSrcsDir, android } = JSON.parse(readText('package.json')).codegenConfig;
  const schemaFile = path.join(outputDirectory, 'schema.json');
  // `react-native codegen` ignores javaPackageName, so this runs the two scripts that Gradle runs.
  runNodeScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaFile,
    jsSrcsDir,
  ]);
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaFile}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  return path.join(outputDirectory, 'java');
}

function findUnregisteredSpecs(specDirectory) {
  return listFiles(specDirectory, '.java')
    .map(file => path.parse(file).name)
    .filter(specName => !readText(PACKAGE_FILE).includes(`${specName}.NAME`))
    .map(specName => `${specName} is not registered in ${PACKAGE_FILE}`);
}

export function checkKotlinStyle() {
  runCommand('ktlint', ['--relative', ...listFiles(SOURCE_DIRECTORY, '.kt')]);
  return [];
}

export function checkKotlinTypes(outputDirectory) {
  const specDirectory = generateSpecs(outputDirectory);
  const { output } = captureCommand('kotlinc', [
    '-J-Xmx2g',
    '-Xrender-internal-diagnostic-names',
    '-nowarn',
    '-d',
    path.join(outputDirectory, 'classes'),
    KOTLIN_DIRECTORY,
    specDirectory,
    'node_modules/react-native/ReactAndroid/src/main/java',
  ]);
  return [...findUnregisteredSpecs(specDirectory), ...findSdkIndependentErrors(output)];
}
