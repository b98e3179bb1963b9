import type { Page } from 'playwright-core';

const SMALLEST_TARGET = 44;

/** Runs in the page. Whatever can be pressed takes the focus, unless it is disabled. */
const measureControls = () => {
  const native = 'button, a[href], input, textarea, select';
  const controls = document.querySelectorAll<HTMLInputElement>(
    `${native}, [tabindex="0"], [aria-disabled="true"]`,
  );

  // An open dropdown's backdrop is `accessible={false}`, which only a phone honors.
  const backdrop = ':has([role="menuitem"])';

  return [...controls]
    .filter(control => !control.matches(backdrop))
    .filter(control => !control.closest('[aria-hidden="true"]'))
    .filter(control => control.offsetWidth > 0 && control.offsetHeight > 0)
    .map(control => ({
      hasRole: control.matches(`${native}, [role]`),
      name: (
        control.ariaLabel ??
        control.labels?.[0]?.innerText ??
        control.innerText
      ).trim(),
      markup: control.outerHTML.slice(0, 80),
      // A phone can't make a link taller than the sentence around it, and WCAG doesn't ask for that.
      isInSentence:
        control.role === 'link' &&
        getComputedStyle(control).display === 'inline',
      width: control.offsetWidth,
      height: control.offsetHeight,
    }));
};

/** Lists the controls in front that lack a role or a name, or are too small for a thumb. */
export const controlFaults = async (page: Page) => {
  const faults: string[] = [];

  for (const control of await page.evaluate(measureControls)) {
    const { hasRole, name, markup, isInSentence, width, height } = control;
    const called = JSON.stringify(name || markup);

    if (!hasRole) {
      faults.push(`${called} has no role`);
    }
    if (!name) {
      faults.push(`${called} has no name`);
    }
    if (!isInSentence && Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`${called} is only ${width} by ${height}`);
    }
  }
  return faults;
};
