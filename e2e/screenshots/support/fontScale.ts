import type {Page} from '@playwright/test';

/**
 * Simulates the system's text size through the variables of `dev/preview/fontScaling`,
 * and shrinks each `adjustsFontSizeToFit` text until it fits.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    document.documentElement.style.setProperty('--font-scale', `${scale}`);
    for (const text of document.querySelectorAll<HTMLElement>(
      '[data-adjusts-font-size=true]',
    )) {
      for (let percent = 100; percent >= 50; percent -= 2) {
        text.style.setProperty('--fit-scale', `${percent / 100}`);
        if (text.scrollWidth <= text.clientWidth) {
          break;
        }
      }
    }
  }, fontScale);
}
