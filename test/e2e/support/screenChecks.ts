import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../../src/theme/metrics';

const AXE_RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();

/** Lists the controls without an accessible name, and the text with a contrast under 4.5. */
export const findAxeViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULE_IDS)
    // The stand-ins for the operating system's dialogs are not part of the app.
    .exclude('.system-dialog')
    // Saves a second page per analysis, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.any[0]?.message}`),
  );
};

/** Lists the controls under 44 points wide or high, other than words of running text. */
export const findSmallTargets = (page: Page): Promise<string[]> =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('.system-dialog, [aria-hidden=true]'))
          .filter(control => !control.parentElement?.closest('[dir=auto]'))
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? innerText}" is ${offsetWidth}x${offsetHeight}`,
          ),
      sizes.touchTarget,
    );

/** Lists the text and controls that cross a side of the screen, outside horizontal scroll views. */
export const findHorizontalOverflows = (page: Page): Promise<string[]> =>
  page
    .locator(`[dir=auto], ${CONTROL_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) => {
      const isInHorizontalScrollView = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement));
      return elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
        })
        .filter(element => !isInHorizontalScrollView(element.parentElement))
        .map(({ ariaLabel, innerText }) => `overflow: "${ariaLabel ?? innerText}"`);
    });
