export interface AuditRules {
  /** Every child's screen has a control with this label, and its targets must be larger. */
  readonly hearAgainLabel: string;
  readonly minTargetSize: {readonly child: number; readonly parent: number};
}

/**
 * Runs in the page, and returns a message for each control without a name or under its minimum size,
 * and each text that is cut off or lacks WCAG AA contrast with the solid colour behind it.
 */
export function auditPage({
  hearAgainLabel,
  minTargetSize,
}: AuditRules): string[] {
  const LARGE_TEXT_SIZE = 18.66;
  const isExposed = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const listExposed = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(isExposed);
  const parseColor = (color: string) =>
    (color.match(/[\d.]+/g) ?? []).map(Number);

  function getLuminance(color: number[]): number {
    const [red = 0, green = 0, blue = 0] = color.map(value => {
      const share = value / 255;
      return share <= 0.04045
        ? share / 12.92
        : ((share + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function findBackground(element: Element | null): number[] {
    if (!element) {
      return [255, 255, 255];
    }
    const color = parseColor(getComputedStyle(element).backgroundColor);
    return (color[3] ?? 1) === 1
      ? color
      : findBackground(element.parentElement);
  }

  function auditControl(control: HTMLElement, minSize: number): string[] {
    const name = control.ariaLabel ?? control.innerText;
    const size = Math.min(control.offsetWidth, control.offsetHeight);
    // Piano keys are as narrow as the piece's range makes them.
    const isTooSmall =
      size < minSize && !control.closest('[data-testid=piano]');
    return [
      ...(name ? [] : ['a control has no name']),
      ...(isTooSmall ? [`"${name}" is ${size} pt`] : []),
    ];
  }

  function auditText(text: HTMLElement): string[] {
    const {color, fontSize} = getComputedStyle(text);
    const luminances = [parseColor(color), findBackground(text)].map(
      getLuminance,
    );
    const contrast =
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    const isFaint =
      contrast < (parseFloat(fontSize) >= LARGE_TEXT_SIZE ? 3 : 4.5);
    const isCutOff =
      getComputedStyle(text).overflow === 'hidden' &&
      (text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + parseFloat(fontSize) / 2);
    return [
      ...(isFaint
        ? [`"${text.innerText}" has contrast ${contrast.toFixed(2)}`]
        : []),
      ...(isCutOff ? [`"${text.innerText}" is cut off`] : []),
    ];
  }

  const controls = listExposed(
    'button, input, [role=radio], [role=checkbox], [role=switch], [role=link], [role=tab]',
  );
  const isChildScreen = controls.some(
    control => control.ariaLabel === hearAgainLabel,
  );
  const minSize = isChildScreen ? minTargetSize.child : minTargetSize.parent;
  return [
    ...controls.flatMap(control => auditControl(control, minSize)),
    ...listExposed('[dir=auto]').flatMap(auditText),
  ];
}
