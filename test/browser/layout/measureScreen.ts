export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredElement {
  name: string;
  rect: Rect;
  /** Index of the enclosing control in `controls`, or -1. */
  controlIndex: number;
  /** Bounds of the enclosing vertical scroll view. */
  scrollViewRect: Rect | null;
}

export interface MeasuredText extends MeasuredElement {
  fontSize: number;
  color: number[];
  backgroundColor: number[];
  isTruncated: boolean;
  /** The words that are split across lines. */
  brokenWords: string[];
}

export interface MeasuredScreen {
  windowRect: Rect;
  controls: MeasuredElement[];
  texts: MeasuredText[];
  hasHorizontalScroll: boolean;
}

/**
 * Measures the visible screen, or the modal above it, once its layout is stable. It runs in the
 * page, so it cannot refer to anything outside its own body.
 */
export async function measureScreen(appWindow: HTMLElement): Promise<MeasuredScreen> {
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox]';

  function getRect(target: Element | Range): Rect {
    const { left, top, right, bottom } = target.getBoundingClientRect();
    return { left, top, right, bottom };
  }

  function findAncestor(element: Element | null, matches: (style: CSSStyleDeclaration) => boolean) {
    let ancestor = element;
    while (ancestor !== null && !matches(getComputedStyle(ancestor))) {
      ancestor = ancestor.parentElement;
    }
    return ancestor;
  }

  function parseColor(color: string): number[] {
    return color.match(/[\d.]+/g).map(Number);
  }

  function listBrokenWords(textNode: Node): string[] {
    const range = document.createRange();
    return [...textNode.textContent.matchAll(/\p{Script=Latin}+/gu)]
      .filter(({ 0: word, index }) => {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(rect => rect.top)).size > 1;
      })
      .map(([word]) => word);
  }

  function takeMeasurement(): MeasuredScreen {
    const root = [...appWindow.querySelectorAll('[aria-modal=true]')].at(-1) ?? appWindow;
    const elements = [...root.querySelectorAll('*')].filter(
      element => element.checkVisibility() && element.closest('[aria-hidden=true]') === null,
    );
    const controls = elements.filter(element => element.matches(CONTROL_SELECTOR));
    const scrollViews = new Set<Element>([document.documentElement]);

    function measureElement(element: Element): MeasuredElement {
      const scrollView = findAncestor(element.parentElement, style => style.overflowY === 'auto');
      scrollViews.add(scrollView ?? document.documentElement);
      return {
        name: element.getAttribute('aria-label') ?? element.textContent,
        rect: getRect(element),
        controlIndex: controls.indexOf(element.closest(CONTROL_SELECTOR)),
        scrollViewRect: scrollView && getRect(scrollView),
      };
    }

    function measureText(element: Element): MeasuredText {
      const style = getComputedStyle(element);
      const background = findAncestor(element, ({ backgroundColor }) =>
        backgroundColor.startsWith('rgb('),
      );
      return {
        ...measureElement(element),
        fontSize: parseFloat(style.fontSize),
        color: parseColor(style.color),
        backgroundColor: parseColor(getComputedStyle(background).backgroundColor),
        isTruncated:
          element.scrollWidth > element.clientWidth + 1 ||
          (style.overflowY !== 'visible' && element.scrollHeight > element.clientHeight * 1.2),
        brokenWords: listBrokenWords(element.firstChild),
      };
    }

    return {
      windowRect: getRect(appWindow),
      controls: controls.map(measureElement),
      texts: elements
        .filter(element => element.firstChild?.nodeType === Node.TEXT_NODE)
        .filter(element => !element.matches('textarea'))
        .map(measureText),
      hasHorizontalScroll: [...scrollViews].some(view => view.scrollWidth > view.clientWidth + 1),
    };
  }

  /** `onLayout` fires in a task after the frame's resize observers, and React renders after it. */
  async function waitForLayoutPass(): Promise<void> {
    await new Promise(resolve => requestAnimationFrame(resolve));
    await new Promise(resolve => setTimeout(resolve, 1));
    await new Promise(resolve => requestIdleCallback(resolve, { timeout: 100 }));
  }

  const recentMeasurements: string[] = [];
  do {
    await waitForLayoutPass();
    recentMeasurements.unshift(JSON.stringify(takeMeasurement()));
  } while (recentMeasurements[0] !== recentMeasurements[1]);
  return JSON.parse(recentMeasurements[0]);
}
