import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import escapeRegExp from 'lodash/escapeRegExp';
import {createSampleDataset} from '../../dev/samples/createSampleDataset';
import type {Dataset} from '../../lib/storage/dataset';
import type {Language} from '../../types/model';

type Role = Parameters<Locator['getByRole']>[0];

/** A Thursday morning. A known date keeps a run from crossing midnight. */
export const START_TIME = new Date('2027-01-14T10:00:00+09:00');

/** Operates the app in the browser preview as a user would. */
export class AppDriver {
  readonly root: Locator;
  readonly shareSheet: Locator;
  tapCount: number = 0;

  constructor(
    readonly page: Page,
    readonly language: Language,
    readonly t: TFunction,
  ) {
    this.root = page.getByRole('main', {name: 'App'});
    this.shareSheet = this.root.getByRole('dialog', {name: 'Share sheet'});
  }

  async openFreshInstall(): Promise<void> {
    await this.page.goto('/');
    await this.getControl(this.t('onboarding.setUpBrand')).waitFor();
  }

  async openAt(time: Date): Promise<void> {
    await this.page.clock.setSystemTime(time);
    await this.openFreshInstall();
  }

  /** Opens Home with the sample shop, and returns the shop's data. */
  async openSampleShop(time: Date = START_TIME): Promise<Dataset> {
    const dataset = createSampleDataset(this.language, time);
    await this.openAt(time);
    await this.loadDataset(dataset);
    return dataset;
  }

  async loadDataset(dataset: Dataset): Promise<void> {
    // Playwright transfers one string much faster than a large object.
    await this.page.evaluate(
      json => window.previewApi.loadDataset(JSON.parse(json)),
      JSON.stringify(dataset),
    );
    await this.getControl(this.t('tabs.Home'), 'tab').waitFor();
  }

  /** A string also matches a label that continues with details: "name, detail". */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.root.getByRole(role, {
      name:
        typeof name === 'string'
          ? new RegExp(`^${escapeRegExp(name)}($|[,:] )`)
          : name,
    });
  }

  getField(label: string): Locator {
    return this.root.getByRole('textbox', {name: label, exact: true});
  }

  getText(text: string): Locator {
    return this.root.getByText(text).filter({visible: true}).first();
  }

  async tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).tap();
    this.tapCount += 1;
  }

  tapTab(name: string | RegExp): Promise<void> {
    return this.tap(name, 'tab');
  }

  /** Puts text on the clipboard, as the AI chat would, and pastes it. */
  async pasteFromClipboard(text: string): Promise<void> {
    await this.page.evaluate(
      clipboardText => navigator.clipboard.writeText(clipboardText),
      text,
    );
    await this.tap(this.t('paste.fromClipboard'));
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Returns all stored values as one text, to wait for a write. */
  readStoredText(): Promise<string> {
    return this.page.evaluate(async () => {
      const {storage} = window.previewApi.services;
      const values = await storage.getMany(await storage.getAllKeys());
      return Object.values(values).join('\n');
    });
  }
}
