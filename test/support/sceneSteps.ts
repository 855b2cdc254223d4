import type { SceneContext } from '../browser/scenes/Scene';
import { matchTitle, type AccessibleName } from './accessibleNames';

/** Taps buttons in order. A string is a whole name, or the title of a row. */
export function tapButtons({ phone }: SceneContext, ...names: AccessibleName[]): Promise<void> {
  return phone.tapButtons(
    ...names.map(name => (typeof name === 'string' ? matchTitle(name) : name)),
  );
}

/** Opens Settings from Home, and then taps each of `buttonNames`. */
export function openSettings(
  context: SceneContext,
  ...buttonNames: AccessibleName[]
): Promise<void> {
  return tapButtons(context, context.t('home.settings'), ...buttonNames);
}

export function waitForHeading({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

export function waitForText({ page }: SceneContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
