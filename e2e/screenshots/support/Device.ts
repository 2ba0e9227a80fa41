import {expect, type Page, type Request} from '@playwright/test';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../../dev/scripts/runCommand';
import {
  findClippedText,
  findHorizontalOverflow,
  findSeriousViolations,
  findUnlabelledControls,
} from './audits';
import {setFontScale, shrinkTextToFit} from './fontScale';
import {listViewports, SCHEMES} from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const IDLE_FRAME_COUNT = 4;

/** A page that runs the app in one layout, and captures it in each size and scheme. */
export class Device {
  /** Matches the text or the URL of each console error that a scene provokes. */
  readonly expectedErrorPatterns: RegExp[] = [];
  readonly pendingRequests = new Set<Request>();
  private readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    readonly layout: string,
  ) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    page.on('framenavigated', () => this.pendingRequests.clear());
    page.on('console', message => {
      const {url} = message.location();
      if (
        message.type() === 'error' &&
        !this.expectedErrorPatterns.some(
          pattern => pattern.test(url) || pattern.test(message.text()),
        )
      ) {
        this.consoleErrors.push(`Console error: ${message.text()} (${url})`);
      }
    });
  }

  /** Saves each variant as `fileName`, and returns what the audits found. */
  async captureVariants(fileName: string): Promise<string[]> {
    const {page} = this;
    const viewports = listViewports(this.layout);
    const findings: string[] = [];
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const {name, colorScheme, fontScale} of SCHEMES) {
        const variant = `${viewport.width}x${viewport.height}-${name}`;
        await page.emulateMedia({colorScheme});
        await setFontScale(page, fontScale);
        await this.waitUntilIdle();
        await shrinkTextToFit(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant, fileName),
        });
        const variantFindings = [
          ...(await findHorizontalOverflow(page)),
          ...(await findClippedText(page)),
          ...(await findUnlabelledControls(page)),
          ...(viewport === viewports[0] && fontScale === 1
            ? await findSeriousViolations(page)
            : []),
        ];
        findings.push(...variantFindings.map(text => `${variant}: ${text}`));
      }
    }
    await page.setViewportSize(viewports[0]);
    await setFontScale(page, 1);
    await this.waitUntilIdle();
    return [...findings, ...this.consoleErrors.splice(0)];
  }

  /** Waits until no request is pending and the document has stopped changing. */
  async waitUntilIdle(): Promise<void> {
    do {
      await expect.poll(() => this.pendingRequests.size).toBe(0);
      await this.page.evaluate(async frameCount => {
        let remainingCount = frameCount;
        const observer = new MutationObserver(() => {
          remainingCount = frameCount;
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        while (remainingCount-- > 0) {
          await new Promise(requestAnimationFrame);
        }
        observer.disconnect();
      }, IDLE_FRAME_COUNT);
    } while (this.pendingRequests.size > 0);
  }
}
