import type { Page } from '@playwright/test';

import { auditPage } from './auditPage';
import { enlargeText } from './enlargeText';
import { expect, test, type AppDriver, type AppSetup, type Route } from './fixtures';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
// Longer than a sheet's animation, which restarts when the window is resized.
const SETTLE_DURATION_MS = 450;

const VARIANTS = [
  { name: 'dark', phone: LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'light', phone: LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-light', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  // Last, because enlarging cannot be undone.
  { name: 'large-text', phone: LARGE_PHONE, colorScheme: 'dark', fontScale: 2 },
] as const;

interface Scene extends AppSetup {
  route?: Route;
  /** Brings the screen into the state to capture. */
  prepare?: (app: AppDriver) => Promise<unknown>;
}

async function emulatePhone(page: Page, { width, height, insets }: typeof LARGE_PHONE) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function saveContactSheet(page: Page, images: Buffer[], outputPath: string) {
  const sheetPage = await page.context().newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:#5d6177">
      ${imageTags.join('')}</main>`,
  );
  await sheetPage.setViewportSize({ width: 1920, height: 900 });
  await sheetPage.locator('main').screenshot({ path: outputPath });
}

/**
 * Captures and audits each scene in every variant. `screenshots/<area>/<scene>.png` shows the
 * variants side by side, and the directory of the same name holds each one.
 */
export function defineScenes(area: string, scenesByName: Record<string, Scene>): void {
  for (const [sceneName, { route, prepare, ...setup }] of Object.entries(scenesByName)) {
    test(`${area}/${sceneName}`, async ({ app, page }) => {
      await emulatePhone(page, LARGE_PHONE);
      await app.open({ household: 'typical', ...setup });
      if (route) await app.navigate(route);
      await prepare?.(app);

      const basePath = `screenshots/${area}/${sceneName}`;
      const images: Buffer[] = [];
      for (const { name, phone, colorScheme, fontScale } of VARIANTS) {
        await emulatePhone(page, phone);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        if (fontScale !== 1) {
          await page.evaluate(enlargeText, fontScale);
          await page.waitForTimeout(SETTLE_DURATION_MS);
        }
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(auditPage), { message: name, timeout: 2000 })
          .toEqual([]);
        images.push(await page.screenshot({ path: `${basePath}/${name}.png` }));
      }
      await saveContactSheet(page, images, `${basePath}.png`);
    });
  }
}
