import type { MeasuredElement, MeasuredScreen, MeasuredText, Rect } from './measureScreen';

const MIN_TARGET_SIZE = 56;
const MIN_CONTRAST_RATIO = 7;
const MIN_FONT_SIZE = 16;

/** Absorbs subpixel rounding. */
const TOLERANCE = 1;

/** The relative luminance of WCAG 2. */
function getLuminance(color: number[]): number {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ color, backgroundColor }: MeasuredText): number {
  const luminances = [getLuminance(color), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getShortestSide({ left, top, right, bottom }: Rect): number {
  return Math.min(right - left, bottom - top);
}

function intersectRects(first: Rect, second: Rect): Rect {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

function areOverlapping(first: MeasuredElement, second: MeasuredElement): boolean {
  const scrollsTogether = first.scrollViewRect?.top === second.scrollViewRect?.top;
  const [firstRect, secondRect] = [first, second].map(({ rect, scrollViewRect }) =>
    scrollsTogether ? rect : intersectRects(rect, scrollViewRect ?? rect),
  );
  return getShortestSide(intersectRects(firstRect, secondRect)) > TOLERANCE;
}

function listOverlaps(elements: MeasuredElement[]): string[] {
  return elements.flatMap((first, index) =>
    elements
      .slice(index + 1)
      .filter(second => areOverlapping(first, second))
      .map(second => `overlap: "${first.name}" and "${second.name}"`),
  );
}

function listFailures<Element extends MeasuredElement>(
  defect: string,
  elements: Element[],
  hasDefect: (element: Element) => boolean,
): string[] {
  return elements.filter(hasDefect).map(({ name }) => `${defect}: "${name}"`);
}

/** `tileNames` are the contact and app names, which a tile may truncate. */
export function findLayoutDefects(screen: MeasuredScreen, tileNames: string[]): string[] {
  const { windowRect, controls, texts } = screen;

  function isOutOfBounds({ rect, scrollViewRect }: MeasuredElement): boolean {
    const bounds = scrollViewRect
      ? { ...scrollViewRect, top: -Infinity, bottom: Infinity }
      : windowRect;
    return !containsRect(bounds, rect);
  }

  function isClipped({ name, rect, controlIndex, isTruncated }: MeasuredText): boolean {
    const control = controls[controlIndex];
    const isTileName = control !== undefined && tileNames.includes(name);
    return (isTruncated && !isTileName) || !containsRect(control?.rect ?? rect, rect);
  }

  const looseTexts = texts.filter(text => text.controlIndex === -1);
  return [
    ...(screen.hasHorizontalScroll ? ['horizontal scroll'] : []),
    ...listFailures(
      'small target',
      controls,
      ({ rect }) => getShortestSide(rect) < MIN_TARGET_SIZE - 0.01,
    ),
    ...listFailures('low contrast', texts, text => getContrastRatio(text) < MIN_CONTRAST_RATIO),
    ...listFailures('small text', texts, text => text.fontSize < MIN_FONT_SIZE),
    ...listFailures('clipped text', texts, isClipped),
    ...listFailures(
      'broken word',
      texts,
      text => text.brokenWords.length > 0 && !/https:|@/.test(text.name),
    ),
    ...listFailures('out of bounds', [...controls, ...texts], isOutOfBounds),
    ...listFailures(
      'collapsed scroll view',
      controls,
      ({ scrollViewRect }) => getShortestSide(scrollViewRect ?? windowRect) < MIN_TARGET_SIZE,
    ),
    ...new Set([...listOverlaps([...controls, ...looseTexts]), ...listOverlaps(texts)]),
  ];
}
