interface ReactFiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

/** Runs in the page. Imitates the system's text size with one style element, which it returns. */
export function scaleFonts(fontScale: number): HTMLStyleElement {
  // react-native-web ignores the font scaling props, so they are read from the React tree.
  function findMaxScale(element: HTMLElement): number {
    const [, elementFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber = elementFiber as ReactFiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) {
        return 1;
      }
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const textElements = document.querySelectorAll<HTMLElement>(
    '[dir="auto"], [dir="auto"] :is(span, a), input, textarea'
  );
  const rules = [...textElements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, findMaxScale(element));
    element.dataset.fontIndex = String(index);
    return `[data-font-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleElement = document.createElement('style');
  styleElement.textContent = rules.join('\n');
  return document.head.appendChild(styleElement);
}
