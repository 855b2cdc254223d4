import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import type { Language } from '../../../src/constants/languages';
import { createI18n } from '../../../src/i18n/createI18n';
import type { BrowserPhone } from '../../support/browserTest';

export interface SceneContext {
  page: Page;
  phone: BrowserPhone;
  t: TFunction;
}

/** One screen, sheet, dialog or notable state of the app. */
export interface Scene {
  /** In kebab case. It is also the screenshot's file name. */
  name: string;
  setup?: PhoneSetup;
  /** The scene is reached through an error, which React logs to the console. */
  expectsPageErrors?: boolean;
  /** Reaches the state from the app's first screen, and resolves once it is shown. */
  open(context: SceneContext): Promise<void>;
}

export function createTranslator(language: Language): TFunction {
  return createI18n(language).t;
}
