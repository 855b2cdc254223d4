import { expect, test } from '../../support/browserTest';
import { findLayoutDefects } from './findLayoutDefects';
import { measureScreen } from './measureScreen';

const BUTTON = '[aria-label=Settings]';
const LABEL = `${BUTTON} div[dir]`;

const CSS_BY_DEFECT = {
  'small target': `${BUTTON} { min-width: 0; width: 50px }`,
  'low contrast': `${LABEL} { color: #999 !important }`,
  'small text': `${LABEL} { font-size: 15px !important }`,
  'clipped text': `${LABEL} { width: 20px; white-space: nowrap; overflow: hidden }`,
  'broken word': `${LABEL} { width: 40px }`,
  overlap: `${BUTTON} { left: -20px }`,
  'out of bounds': `${BUTTON} { left: 20px }`,
  'horizontal scroll': `${BUTTON} { left: 20px }`,
};

for (const [defect, css] of Object.entries(CSS_BY_DEFECT)) {
  test(`the layout check reports a seeded defect: ${defect}`, async ({ page, phone }) => {
    await phone.start();
    await page.addStyleTag({ content: `main ${css}` });
    const screen = await page.getByTestId('app-window').evaluate(measureScreen);
    expect(findLayoutDefects(screen, [])).toContainEqual(expect.stringContaining(defect));
  });
}
