import { existsSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './commands.mjs';
import { listFiles, readText, SOURCE_DIRECTORY } from './files.mjs';

const PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/porchlight`;
const COMPONENT_PATTERN =
  /<(?:application|activity|service|receiver)\s[^>]*?android:name="([^"]+)"/g;
const VALUE_DEFINITION_PATTERN = /<(color|string|style) name="([\w.]+)"/g;
const ID_DEFINITION_PATTERN = /@\+(id)\/(\w+)/g;
/** Excludes the `abc_` resources of AppCompat. */
const XML_REFERENCE_PATTERN = /(?<!tools:discard=")@([a-z]+)\/(?!abc_)([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

/** Returns each match of `pattern` in `file`, with its capture groups joined by `/`. */
function findMatches(file, pattern) {
  return [...readText(file).matchAll(pattern)].map(match => match.slice(1).join('/'));
}

function listDefinedResources(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  return type === 'values'
    ? findMatches(file, VALUE_DEFINITION_PATTERN)
    : [`${type}/${path.parse(file).name}`, ...findMatches(file, ID_DEFINITION_PATTERN)];
}

function findMissingResources(files, referencePattern, definedResources) {
  return files.flatMap(file =>
    findMatches(file, referencePattern)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${file}: resource ${resource} is not defined`),
  );
}

/** `className` is relative to the app's package, as in `.sms.SmsResultReceiver`. */
function isClassDefined(className) {
  const file = `${PACKAGE_DIRECTORY}${className.replaceAll('.', '/')}.kt`;
  return existsSync(file) && new RegExp(`class ${path.parse(file).name}\\b`).test(readText(file));
}

function findMissingClasses(file) {
  return findMatches(file, COMPONENT_PATTERN)
    .filter(className => !isClassDefined(className))
    .map(className => `${file}: class ${className} is not defined`);
}

export function checkXml() {
  const xmlFiles = listFiles(SOURCE_DIRECTORY, '.xml');
  const kotlinFiles = listFiles(SOURCE_DIRECTORY, '.kt');
  runCommand('xmllint', ['--noout', ...xmlFiles]);
  const definedResources = xmlFiles.flatMap(listDefinedResources);
  return [
    ...xmlFiles.flatMap(findMissingClasses),
    ...findMissingResources(xmlFiles, XML_REFERENCE_PATTERN, definedResources),
    ...findMissingResources(kotlinFiles, KOTLIN_REFERENCE_PATTERN, definedResources),
  ];
}
