import { test as baseTest, expect, type Page } from '@playwright/test';

import type { HouseholdName } from '@dev/households/sampleContext';
import { OPTIONS_STORAGE_KEY, type DeveloperOptions } from '@dev/options';
import type { Route } from '@test/route';

import { API_PORT } from './ports';

export type { Route };

export interface AppSetup extends Partial<DeveloperOptions> {
  household?: HouseholdName;
}

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

export function createAppDriver(page: Page) {
  /** Screens below the top one stay in the document, so every lookup is limited to visible ones. */
  function getControl(name: string | RegExp, role: ControlRole = 'button') {
    return page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  return {
    page,
    getControl,
    getText: (text: string | RegExp) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    press: (name: string | RegExp, role?: ControlRole) => getControl(name, role).click(),
    fill: (label: string, text: string) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true })
        .fill(text),

    /** Starts the app. A later `page.reload()` keeps the data and the options. */
    async open({ household = 'empty', ...options }: AppSetup = {}) {
      const initialOptions = JSON.stringify({
        now: '2027-01-15T09:41',
        pendingHousehold: household,
        serverUrl: `http://127.0.0.1:${API_PORT}`,
        isPanelVisible: false,
        ...options,
      });
      await page.addInitScript(
        ({ key, value }) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
        { key: OPTIONS_STORAGE_KEY, value: initialOptions },
      );
      await page.goto('/');
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },
    updateOptions: (changes: Partial<DeveloperOptions>) =>
      page.evaluate((newOptions) => nestkeepDev.options.update(newOptions), changes),
    navigate: ([name, params]: Route) =>
      page.evaluate(
        (payload) => nestkeepDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
        { name, params } as object,
      ),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

// Chromium logs this for every 4xx or 5xx response, including those that a flow provokes.
const HTTP_STATUS_LOG_PATTERN = /^Failed to load resource: the server responded with a status/;

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      const isApiStatus =
        HTTP_STATUS_LOG_PATTERN.test(message.text()) && message.location().url.includes('/v1/');
      if (message.type() === 'error' && !isApiStatus) errorMessages.push(message.text());
    });
    await runTest(createAppDriver(page));
    expect(errorMessages, 'console errors').toEqual([]);
  },
});

export { expect };
