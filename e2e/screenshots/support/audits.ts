import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Finds elements that are wider than their parent, unless a style asks for that. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('div > div')]
      .filter(element => {
        const parent = element.parentElement!;
        const box = element.getBoundingClientRect();
        const parentBox = parent.getBoundingClientRect();
        const overflowPx = Math.max(
          parentBox.left - box.left,
          box.right - parentBox.right,
        );
        if (box.width === 0 || parentBox.width === 0 || overflowPx <= 1) {
          return false;
        }
        const {position, transform, marginLeft, marginRight} =
          getComputedStyle(element);
        const bleedPx = -Math.min(
          parseFloat(marginLeft),
          parseFloat(marginRight),
        );
        const isOutOfFlow =
          ['absolute', 'fixed'].includes(position) || transform !== 'none';
        return isOutOfFlow
          ? box.left < -1 || box.right > window.innerWidth + 1
          : overflowPx > bleedPx + 1 &&
              getComputedStyle(parent).overflowX !== 'auto';
      })
      .map(
        element => `Horizontal overflow: "${element.textContent.slice(0, 80)}"`,
      ),
  );
}

export function findUnlabelledControls(page: Page): Promise<string[]> {
  return page
    .locator('button, input, textarea, [role][tabindex="0"]')
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        // An icon's glyph is text, but neither a letter nor a digit.
        .filter(
          control =>
            control.role !== 'none' &&
            control.role !== 'presentation' &&
            !/[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent),
        )
        .map(
          control => `Unlabelled control: ${control.outerHTML.slice(0, 200)}`,
        ),
    );
}

/** Audits the topmost sheet, or the page if none is open. What a sheet covers has its own scene. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const hasSheet = (await page.locator('[role=dialog]').count()) > 0;
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .include(hasSheet ? '[role=dialog]' : 'html')
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `axe ${id}: ${node.html}\n${node.failureSummary}`),
    );
}
