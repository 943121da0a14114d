import { expect, test } from './support/fixtures';

test('the Grow It disclaimer is in view on a small phone without scrolling', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open();

  await app.press('More', 'tab');
  await app.press(/^Grow It/);

  await expect(app.getText(/not financial advice/)).toBeInViewport({ ratio: 1 });
});

test('Back returns to the list after the next article is opened offline', async ({ app }) => {
  await app.open({ isOnline: false });
  await app.press('Learn', 'tab');
  await app.page.context().setOffline(true);
  await app.press('Home upkeep', 'tab');
  await app.press(/^Stop a running toilet/);
  await app.press(/^Reset a tripped breaker safely/);
  await expect(app.getText('Reset a tripped breaker safely')).toBeInViewport();

  await app.press('Back');

  await expect(app.getControl('Home upkeep', 'tab')).toHaveAttribute('aria-selected', 'true');
});
