import { statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runNodeScript } from './commands.mjs';
import { listFiles, readText, SOURCE_DIRECTORY } from './files.mjs';

const BYTECODE_TARGET_MB = 4.2;
const FORBIDDEN_SOURCE_PATTERN = /^(bench|dev|test)\/|node_modules\/(react-native-web|react-dom)\//;
const KEEP_FILE = `${SOURCE_DIRECTORY}/release/res/raw/app_porchlight_keep.xml`;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

/** Node and Chromium have these APIs, so no test notices that Hermes lacks them. */
const UNSUPPORTED_CALL_PATTERN =
  /\b(Intl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+|structuredClone|crypto\.\w+)(?=\()/g;

/** i18next falls back to one/other plurals, and React Native has its own `structuredClone`. */
const EXEMPT_SOURCE_PATTERN = /^node_modules\/(i18next|react-native)\//;

const COMMENT_LINE_PATTERN = /^ *(\/\/|\*).*/gm;

function listSources(sourceMapFile) {
  const { sources, sourcesContent } = JSON.parse(readText(sourceMapFile));
  return sources.map((source, index) => ({
    file: path.relative('.', source),
    code: sourcesContent[index].replace(COMMENT_LINE_PATTERN, ''),
  }));
}

function findForbiddenSources(sources) {
  return sources
    .filter(({ file }) => FORBIDDEN_SOURCE_PATTERN.test(file))
    .map(({ file }) => `${file} is in the Android bundle`);
}

function findUnsupportedCalls(sources) {
  return sources
    .filter(({ file }) => !EXEMPT_SOURCE_PATTERN.test(file))
    .flatMap(({ file, code }) =>
      [...new Set(code.match(UNSUPPORTED_CALL_PATTERN))].map(
        name => `${file} calls ${name}, which Hermes lacks`,
      ),
    );
}

/** Android loads fonts from assets/fonts, so any font that Metro emits is a duplicate. */
function findDuplicateFonts(assetDirectory) {
  return listFiles(assetDirectory, '.ttf')
    .map(file => `@raw/${path.parse(file).name}`)
    .filter(resource => !readText(KEEP_FILE).includes(resource))
    .map(resource => `${resource} is not discarded in ${KEEP_FILE}`);
}

function readHermesFlags() {
  return JSON.parse(readText('android/app/build.gradle').match(/hermesFlags = (\[.*\])/)[1]);
}

function compileBytecode(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  runCommand(hermesc, [
    '-w',
    '-emit-binary',
    ...readHermesFlags(),
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  return bytecodeFile;
}

export function checkBundle(outputDirectory) {
  const bundleFile = path.join(outputDirectory, 'index.android.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  runNodeScript('react-native/cli.js', [
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const sizeMb = statSync(compileBytecode(bundleFile)).size / 1e6;
  console.log(`Hermes bytecode: ${sizeMb.toFixed(2)} MB (target ${BYTECODE_TARGET_MB} MB)`);
  const sources = listSources(sourceMapFile);
  return [
    ...findForbiddenSources(sources),
    ...findUnsupportedCalls(sources),
    ...findDuplicateFonts(outputDirectory),
  ];
}
