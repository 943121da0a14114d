/**
 * Runs in the page. Applies the phone's largest text setting, which react-native-web ignores. The
 * scaling limits are React props with no DOM attribute, so they are read from the element's fiber.
 */
export function enlargeText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  function getScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    '#root :is([dir], span, input, textarea)',
  );
  const measurements = [...elements]
    .filter((element) => !element.dataset.isEnlarged)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.isEnlarged = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
