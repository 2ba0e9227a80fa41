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

/** A word or a text up to this length must be shown whole. A longer name may be truncated. */
const MAX_LABEL_LENGTH = 16;

/** Finds text that is taller than its container, a truncated label, or a word split over two lines. */
export function findClippedText(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not(input, textarea, [aria-hidden])')
    .filter({visible: true})
    .evaluateAll((texts, maxLength) => {
      function overflowsVertically(text: Element): boolean {
        const {top, bottom} = text.getBoundingClientRect();
        for (
          let child = text;
          child.parentElement;
          child = child.parentElement
        ) {
          if (
            getComputedStyle(child).position !== 'relative' ||
            getComputedStyle(child.parentElement).overflowY === 'auto'
          ) {
            break;
          }
          const box = child.parentElement.getBoundingClientRect();
          if (top < box.top - 1 || bottom > box.bottom + 1) {
            return true;
          }
        }
        return false;
      }

      function isTruncatedLabel(text: Element): boolean {
        // scrollWidth is rounded, and a fraction of a pixel causes an ellipsis.
        const range = new Range();
        range.selectNodeContents(text);
        const {overflowY, whiteSpace} = getComputedStyle(text);
        const isTruncated =
          whiteSpace === 'nowrap'
            ? range.getBoundingClientRect().width >
              text.getBoundingClientRect().width + 0.05
            : overflowY !== 'visible' &&
              text.scrollHeight > text.clientHeight * 1.2;
        return (
          isTruncated &&
          !text.matches('[data-adjusts-font-size=true]') &&
          text.textContent.length <= maxLength
        );
      }

      function hasSplitWord(text: Element): boolean {
        return [...text.childNodes]
          .filter(node => node instanceof Text)
          .some(node =>
            [...node.data.matchAll(/[\p{L}\p{N}$.,:@]+/gu)].some(
              ({0: word, index}) => {
                const range = new Range();
                range.setStart(node, index);
                range.setEnd(node, index + word.length);
                const lineTops = [...range.getClientRects()].map(
                  ({top}) => top,
                );
                return word.length <= maxLength && new Set(lineTops).size > 1;
              },
            ),
          );
      }

      return texts.flatMap(text =>
        Object.entries({
          'Vertical overflow': overflowsVertically(text),
          'Truncated label': isTruncatedLabel(text),
          'Split word': hasSplitWord(text),
        })
          .filter(([, isFound]) => isFound)
          .map(([finding]) => `${finding}: "${text.textContent.slice(0, 80)}"`),
      );
    }, MAX_LABEL_LENGTH);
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
