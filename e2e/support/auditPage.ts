/**
 * Runs in the page. Lists visible controls without a role or label, targets under 44 pt, text
 * under 4.5:1 contrast, and text that is clipped or leaves the window.
 */
export function auditPage(): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  type Color = [red: number, green: number, blue: number, alpha: number];

  function isExposed(element: Element) {
    const { width, height } = element.getBoundingClientRect();
    return width > 0 && height > 0 && !element.closest('[aria-hidden="true"]');
  }

  function describeElement(element: Element) {
    return `"${(element.getAttribute('aria-label') ?? element.textContent).slice(0, 50)}"`;
  }

  function parseColor(cssColor: string): Color {
    const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
    return [red, green, blue, alpha];
  }

  function compositeColors([red, green, blue, alpha]: Color, below: Color): Color {
    const mix = (top: number, bottom: number) => top * alpha + bottom * (1 - alpha);
    return [mix(red, below[0]), mix(green, below[1]), mix(blue, below[2]), 1];
  }

  function getBackground(element: Element | null): Color {
    if (!element) return [255, 255, 255, 1];
    const color = parseColor(getComputedStyle(element).backgroundColor);
    return color[3] === 1 ? color : compositeColors(color, getBackground(element.parentElement));
  }

  function getLuminance([red, green, blue]: Color) {
    const linearize = (channel: number) =>
      channel <= 10.3 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
    return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
  }

  function getContrast(element: Element) {
    const background = getBackground(element);
    const text = compositeColors(parseColor(getComputedStyle(element).color), background);
    const luminances = [getLuminance(text), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function auditControl(control: Element) {
    const { width, height } = control.getBoundingClientRect();
    const hasRole = control.matches('button, input, textarea, [role]');
    const hasLabel = Boolean(control.getAttribute('aria-label') ?? control.textContent);
    return [
      !hasRole && 'has no role',
      !hasLabel && 'has no label',
      Math.round(Math.min(width, height)) < MIN_TARGET_SIZE && `is ${width} x ${height}`,
    ];
  }

  function auditText(element: Element) {
    const contrast = getContrast(element);
    const isDisabled = element.closest('[aria-disabled="true"]') !== null;
    const { left, right } = element.getBoundingClientRect();
    const leavesWindow = left < -1 || right > window.innerWidth + 1;
    return [
      !isDisabled && contrast < MIN_CONTRAST && `has contrast ${contrast.toFixed(2)}`,
      element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1 && 'is clipped',
      leavesWindow && !isInHorizontalScroller(element) && 'leaves the window',
    ];
  }

  function listProblems(elements: Element[], audit: (element: Element) => (string | false)[]) {
    return elements.filter(isExposed).flatMap((element) =>
      audit(element)
        .filter(Boolean)
        .map((problem) => `${describeElement(element)} ${problem}`),
    );
  }

  const controls = [...document.querySelectorAll('#root :is(button, input, textarea, [tabindex])')];
  const texts = [...document.querySelectorAll('#root :is(div, span, h1, h2, h3)')].filter(
    ({ childNodes }) => [...childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  return [...listProblems(controls, auditControl), ...listProblems(texts, auditText)];
}
