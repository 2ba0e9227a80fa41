import type {Page} from '@playwright/test';

/**
 * Simulates the system's text size through the variables of `dev/preview/fontScaling`,
 * and shrinks each `adjustsFontSizeToFit` text until it fits.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    document.documentElement.style.setProperty('--font-scale', `${scale}`);
    // The tracking page is sized in rem.
    document.documentElement.style.fontSize = `${scale * 100}%`;
    for (const text of document.querySelectorAll<HTMLElement>(
      '[data-adjusts-font-size=true]',
    )) {
      const range = new Range();
      range.selectNodeContents(text);
      for (let percent = 100; percent >= 50; percent -= 2) {
        text.style.setProperty('--fit-scale', `${percent / 100}`);
        if (
          range.getBoundingClientRect().width <=
          text.getBoundingClientRect().width + 0.05
        ) {
          break;
        }
      }
    }
  }, fontScale);
}
