import type { Node as YogaNode, Yoga as YogaModule } from 'yoga-layout/load';

type Style = Record<string, string | number | undefined>;

/**
 * Lays out the views in `appWindow` with Yoga, as Android does, and describes the outermost views
 * that CSS lays out differently. It runs in the page, so it cannot refer to anything outside its body.
 */
export function compareWithYoga(appWindow: HTMLElement, Yoga: YogaModule): string[] {
  /** The two engines share a row's free space slightly differently when `minWidth` applies. */
  const TOLERANCE = 24;
  const LENGTH_PROPERTY =
    /^(flex(Grow|Shrink|Basis)?|aspectRatio|width|height|(min|max)(Width|Height))$/;
  const EDGE_PROPERTY =
    /^(margin|padding|border)(Top|Right|Bottom|Left|Start|End|Horizontal|Vertical)?(Width)?$/;
  const KEYWORD_PROPERTIES = {
    alignContent: ['setAlignContent', 'ALIGN'],
    alignItems: ['setAlignItems', 'ALIGN'],
    alignSelf: ['setAlignSelf', 'ALIGN'],
    flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
    flexWrap: ['setFlexWrap', 'WRAP'],
    justifyContent: ['setJustifyContent', 'JUSTIFY'],
    position: ['setPositionType', 'POSITION_TYPE'],
  };
  const GUTTERS = { gap: Yoga.GUTTER_ALL, rowGap: Yoga.GUTTER_ROW, columnGap: Yoga.GUTTER_COLUMN };

  // React Native keeps all of Yoga's legacy deviations from CSS.
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(0);

  const styleProps = new Map<Element, Style>();

  function getConstant(prefix: string, keyword: string) {
    return Yoga[`${prefix}_${keyword.replace('-', '_').toUpperCase()}`];
  }

  /** Collects `style` props, because a computed style has the defaults and shorthands of CSS. */
  function collectStyleProps(firstFiber, viewProps: { style?: unknown } | null): void {
    for (let fiber = firstFiber; fiber !== null; fiber = fiber.sibling) {
      const isElement = fiber.stateNode instanceof Element;
      if (isElement && viewProps !== null) {
        styleProps.set(fiber.stateNode, Object.assign({}, ...[viewProps.style].flat(Infinity)));
      }
      // Each of react-native-web's components is the `forwardRef` nearest to its element.
      const nearestProps = fiber.type?.render ? fiber.memoizedProps : viewProps;
      collectStyleProps(fiber.child, isElement ? null : nearestProps);
    }
  }

  function applyStyle(node: YogaNode, name: string, value: string | number): void {
    const edgeMatch = EDGE_PROPERTY.exec(name);
    const setterName = `set${(edgeMatch?.[1] ?? name).replace(/./, first => first.toUpperCase())}`;
    if (LENGTH_PROPERTY.test(name)) {
      node[setterName](value);
    } else if (edgeMatch) {
      node[setterName](getConstant('EDGE', edgeMatch[2] ?? 'all'), value);
    } else if (/^(top|right|bottom|left|start|end)$/.test(name)) {
      node.setPosition(getConstant('EDGE', name), value as number);
    } else if (name in GUTTERS) {
      node.setGap(GUTTERS[name], value as number);
    } else if (name in KEYWORD_PROPERTIES) {
      const [keywordSetterName, prefix] = KEYWORD_PROPERTIES[name];
      node[keywordSetterName](getConstant(prefix, value as string));
    }
  }

  /** As on Android, wrapped text takes all of `maxWidth`. */
  function measureText(element: HTMLElement, maxWidth: number) {
    const probe = document.body.appendChild(element.cloneNode(true) as HTMLElement);
    Object.assign(probe.style, {
      position: 'fixed',
      inset: '0 auto auto 0',
      padding: '0',
      width: 'max-content',
      maxWidth: Number.isNaN(maxWidth) ? 'none' : `${maxWidth + 0.02}px`,
    });
    const { width, height } = probe.getBoundingClientRect();
    probe.remove();
    return { width, height };
  }

  function listChildViews(element: Element): HTMLElement[] {
    return [...element.children].flatMap(child => {
      if (getComputedStyle(child).display === 'contents') {
        return listChildViews(child);
      }
      const isView = child instanceof HTMLElement && styleProps.has(child);
      return isView && child.checkVisibility({ visibilityProperty: true }) ? [child] : [];
    });
  }

  function createNode(element: HTMLElement): YogaNode {
    // Reanimated writes a sheet's height to the element, bypassing the prop.
    const inlineHeight = element.style.height.endsWith('px') ? element.offsetHeight : undefined;
    const style: Style = { height: inlineHeight, ...styleProps.get(element) };
    const node = Yoga.Node.create(config);
    for (const [name, value] of Object.entries(style)) {
      if (value !== undefined) {
        applyStyle(node, name, value);
      }
    }
    if (style.overflowY !== undefined) {
      node.setOverflow(Yoga.OVERFLOW_SCROLL);
    }
    if (element.firstChild?.nodeType === Node.TEXT_NODE || element.matches('input, textarea')) {
      node.setMeasureFunc(maxWidth => measureText(element, maxWidth));
    }
    listChildViews(element).forEach((child, index) => node.insertChild(createNode(child), index));
    return node;
  }

  function listDifferences(element: HTMLElement, node: YogaNode): string[] {
    const { left, top, width, height } = node.getComputedLayout();
    const cssBox = [
      element.offsetLeft,
      element.offsetTop,
      element.offsetWidth,
      element.offsetHeight,
    ];
    // Yoga's JavaScript binding cannot be given a text's baseline.
    const isOnBaseline = getComputedStyle(element.parentElement).alignItems === 'baseline';
    const { clientLeft, clientTop } = element.offsetParent;
    const yogaBox = [left - clientLeft, isOnBaseline ? cssBox[1] : top - clientTop, width, height];
    if (yogaBox.some((value, index) => Math.abs(value - cssBox[index]) > TOLERANCE)) {
      const name = element.innerText
        .replace(/[\s\p{Co}]+/gu, ' ')
        .trim()
        .slice(0, 40);
      return [`"${name}": x,y,width,height ${cssBox} in CSS, ${yogaBox.map(Math.round)} in Yoga`];
    }
    return listChildDifferences(element, node);
  }

  function listChildDifferences(element: HTMLElement, node: YogaNode): string[] {
    return listChildViews(element).flatMap((child, index) =>
      listDifferences(child, node.getChild(index)),
    );
  }

  const container = document.getElementById('root');
  const containerKey = Object.keys(container).find(key => key.startsWith('__reactContainer'));
  collectStyleProps(container[containerKey].stateNode.current, null);
  const root = createNode(appWindow);
  root.calculateLayout(appWindow.clientWidth, appWindow.clientHeight);
  const differences = listChildDifferences(appWindow, root);
  root.freeRecursive();
  return differences;
}
