// kotlinc runs without the Android SDK, so it reports every use of an Android class. This module
// separates those diagnostics from the errors that a real build would also report.
import { readText, SOURCE_DIRECTORY } from './files.mjs';

const DIAGNOSTIC_PATTERN = /^(\S+\.kt):(\d+):(\d+): error: \[(\w+)\] ([^]*?)\n.*\n *\^+$/gm;

const UNAVAILABLE_IMPORT_PATTERN =
  /^import (androidx?|org\.json|com\.swmansion|com\.facebook\.common)\./;
const GRADLE_GENERATED_NAME_PATTERN = /\b(R|BuildConfig|PackageList|loadReactNative)$/;

/** Diagnostics which show that an expression on their line has an unknown type. */
const UNKNOWN_TYPE_CODE_PATTERN =
  /^(UNRESOLVED_REFERENCE|MISSING_DEPENDENCY_|CANNOT_INFER_|NEW_INFERENCE_|INAPPLICABLE_CANDIDATE|OPERATOR_MODIFIER_REQUIRED)/;

/** Matches a subclass or an extension of an Android class, whose members need no qualifier. */
const ANDROID_RECEIVER_PATTERN =
  /class \w+(Activity|Application|Receiver|Service) :|\bContext\.\w+\(|\bBundle\.\(/;

function parseDiagnostics(output) {
  return [...output.matchAll(DIAGNOSTIC_PATTERN)]
    .filter(([, file]) => file.startsWith(SOURCE_DIRECTORY))
    .map(([, file, lineNumber, column, code, message]) => {
      const sourceLine = readText(file).split('\n')[lineNumber - 1];
      const precedingText = sourceLine.slice(0, column - 1);
      return { file, location: `${file}:${lineNumber}`, code, message, sourceLine, precedingText };
    });
}

function isUnavailableName(file, name) {
  return (
    GRADLE_GENERATED_NAME_PATTERN.test(name) ||
    readText(file)
      .split('\n')
      .some(line => UNAVAILABLE_IMPORT_PATTERN.test(line) && line.endsWith(`.${name}`))
  );
}

function isUndefinedName({ file, message, sourceLine, precedingText }) {
  const [, name] = message.match(/'(.+?)'/);
  const isImplicit = name === 'it' || !sourceLine.startsWith(name, precedingText.length);
  if (isImplicit) {
    return false;
  }
  if (precedingText.endsWith('.')) {
    const className = precedingText.match(/(?<![\w.])([A-Z][a-z]\w*)\.$/)?.[1];
    return className !== undefined && !isUnavailableName(file, className);
  }
  const canBeAndroidMember = /^[a-z]/.test(name) && ANDROID_RECEIVER_PATTERN.test(readText(file));
  return !canBeAndroidMember && !isUnavailableName(file, name);
}

function isSdkIndependent(diagnostic, unknownTypeLocations) {
  const { code, location, message, sourceLine } = diagnostic;
  switch (code) {
    case 'UNRESOLVED_IMPORT':
      return (
        !UNAVAILABLE_IMPORT_PATTERN.test(sourceLine) &&
        !GRADLE_GENERATED_NAME_PATTERN.test(sourceLine)
      );
    case 'UNRESOLVED_REFERENCE':
      return isUndefinedName(diagnostic);
    case 'NOTHING_TO_OVERRIDE':
      return !/^'on[A-Z]/.test(message);
    default:
      return !unknownTypeLocations.has(location) && !message.includes('Symbol not found');
  }
}

export function findSdkIndependentErrors(output) {
  const diagnostics = parseDiagnostics(output);
  // The Android imports always fail, so their absence means that kotlinc analysed nothing.
  if (!diagnostics.some(({ code }) => code === 'UNRESOLVED_IMPORT')) {
    return [`kotlinc did not analyse the sources:\n${output.slice(0, 2000)}`];
  }
  const unknownTypeLocations = new Set(
    diagnostics
      .filter(({ code }) => UNKNOWN_TYPE_CODE_PATTERN.test(code))
      .map(({ location }) => location),
  );
  return diagnostics
    .filter(diagnostic => isSdkIndependent(diagnostic, unknownTypeLocations))
    .map(({ location, message }) => `${location}: ${message}`);
}
