import {test as baseTest, expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createI18n} from '../../locales/createI18n';
import type {Language} from '../../types/model';
import {AppDriver} from './AppDriver';

interface Fixtures {
  language: Language;
  t: TFunction;
  app: AppDriver;
}

function isExternalUrl({protocol, hostname}: URL): boolean {
  return protocol.startsWith('http') && hostname !== 'localhost';
}

/** Every test fails on a page error, a console error or an external request. */
export const test = baseTest.extend<Fixtures>({
  language: ['en', {option: true}],

  locale: ({language}, provide) =>
    provide(language === 'ko' ? 'ko-KR' : 'en-US'),

  t: ({language}, provide) => provide(createI18n(language).t),

  async context({context}, provide) {
    const errors: string[] = [];
    context.on('weberror', webError => {
      errors.push(`Page error: ${webError.error().stack}`);
    });
    context.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`Console error: ${message.text()}`);
      }
    });
    await context.route(isExternalUrl, route => {
      errors.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    await provide(context);
    expect(errors).toEqual([]);
  },

  app: ({page, language, t}, provide) =>
    provide(new AppDriver(page, language, t)),
});
