import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Locator} from '@playwright/test';
import type {AppDriver} from '../support/AppDriver';
import {scaleFonts} from './scaleFonts';
import {scrollToPage, waitUntilStill} from './pageScripts';

const MAX_PAGE_COUNT = 4;

/**
 * Writes <filePrefix>-<name>.png files. Each method first waits for evidence: a
 * text or an element that only the intended state shows.
 */
export class ScreenshotWriter {
  constructor(
    private readonly app: AppDriver,
    private readonly directory: string,
    private readonly filePrefix: string,
    private readonly fontScale: number,
  ) {}

  async removePreviousFiles(): Promise<void> {
    await mkdir(this.directory, {recursive: true});
    for (const fileName of await readdir(this.directory)) {
      if (fileName.startsWith(`${this.filePrefix}-`)) {
        await rm(path.join(this.directory, fileName));
      }
    }
  }

  /** Captures one picture, scrolled to evidence. */
  captureState(name: string, evidence: string | Locator): Promise<void> {
    return this.prepareCapture(evidence, async element => {
      await element.evaluate(node => node.scrollIntoView({block: 'nearest'}));
      await this.writeFile(name);
    });
  }

  /** Captures the screen or the open dialog from the top, page by page. */
  capturePages(name: string, evidence: string | Locator): Promise<void> {
    return this.prepareCapture(evidence, async () => {
      const {root} = this.app;
      const maxPageCount = MAX_PAGE_COUNT * this.fontScale;
      for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
        const hasNextPage = await root.evaluate(scrollToPage, pageIndex);
        const isOnlyPage = pageIndex === 0 && !hasNextPage;
        await this.writeFile(isOnlyPage ? name : `${name}-${pageIndex + 1}`);
        if (!hasNextPage) {
          break;
        }
      }
      await root.evaluate(scrollToPage, 0);
    });
  }

  private async prepareCapture(
    evidence: string | Locator,
    capture: (element: Locator) => Promise<void>,
  ): Promise<void> {
    const {root} = this.app;
    const element =
      typeof evidence === 'string' ? this.app.getText(evidence) : evidence;
    await element.waitFor();
    await root.evaluate(waitUntilStill);
    if (this.fontScale === 1) {
      await capture(element);
      return;
    }
    const restoreFonts = await root.evaluateHandle(scaleFonts, this.fontScale);
    await root.evaluate(waitUntilStill);
    await capture(element);
    await restoreFonts.evaluate(restore => restore());
  }

  private async writeFile(name: string): Promise<void> {
    const {page} = this.app;
    // The preview's control panel lies below the app.
    await page.evaluate(() => window.scrollTo(0, 0));
    await page.screenshot({
      animations: 'disabled',
      // The last tap's ripple would still be fading.
      style: '[data-paper-ripple] { display: none }',
      path: path.join(this.directory, `${this.filePrefix}-${name}.png`),
    });
  }
}
