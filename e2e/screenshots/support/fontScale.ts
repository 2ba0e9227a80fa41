/** Simulates a device's text sizing through the CSS variables of `dev/preview/fontScaling`. */
import type {Page} from '@playwright/test';

export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    const {style} = document.documentElement;
    style.setProperty('--font-scale', `${scale}`);
    // The tracking page is sized in rem.
    style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

/** Shrinks each `adjustsFontSizeToFit` text until it fits its line. */
export function shrinkTextToFit(page: Page): Promise<void> {
  return page.locator('[data-adjusts-font-size=true]').evaluateAll(texts => {
    for (const text of texts) {
      const range = new Range();
      range.selectNodeContents(text);
      for (let percent = 100; percent > 0; percent -= 2) {
        text.style.setProperty('--fit-scale', `${percent / 100}`);
        if (
          range.getBoundingClientRect().width <=
          text.getBoundingClientRect().width + 0.05
        ) {
          break;
        }
      }
    }
  });
}
