import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { type Browser, expect, type Page, test } from '@playwright/test';

import { outputDirectory } from '../../scripts/support/settings';
import { type Phone, regularViewport, smallViewport } from './Phone';

const lightVariant = { name: 'light', colorScheme: 'light', viewport: regularViewport, fontScale: 1 } as const;
const variants = [
  lightVariant,
  { ...lightVariant, name: 'dark', colorScheme: 'dark' },
  { ...lightVariant, name: 'small', viewport: smallViewport },
  { ...lightVariant, name: 'large-text', fontScale: 2 },
] as const;
type Variant = (typeof variants)[number];

const requestedNames = process.env.VARIANTS?.split(',');
const selectedVariants = variants.filter(({ name }) => requestedNames?.includes(name) ?? true);

/**
 * Saves the phone's current screen in each variant as `output/screenshots/<feature>/<variant>/<sceneName>.png`, and the
 * variants side by side as `<feature>/<sceneName>.png`. Accessibility violations fail the test at its end.
 */
export async function captureScene(phone: Phone, sceneName: string): Promise<void> {
  const featureDirectory = path.join(outputDirectory, 'screenshots', path.basename(test.info().file, '.scenes.ts'));
  const images: Buffer[] = [];

  for (const variant of selectedVariants) {
    await applyVariant(phone, variant);
    const imagePath = path.join(featureDirectory, variant.name, `${sceneName}.png`);
    images.push(await phone.page.screenshot({ path: imagePath }));
    if (variant.name === 'light' || variant.name === 'dark') {
      expect.soft(await listViolations(phone.page), `accessibility of ${sceneName} (${variant.name})`).toEqual([]);
    }
  }

  await applyVariant(phone, lightVariant);
  await saveOverview(
    phone.page.context().browser() as Browser,
    images,
    path.join(featureDirectory, `${sceneName}.png`),
  );
}

async function applyVariant(phone: Phone, { colorScheme, viewport, fontScale }: Variant): Promise<void> {
  // A phone has no pointer that hovers over the last pressed position.
  await phone.page.mouse.move(0, 0);
  await phone.page.emulateMedia({ colorScheme });
  await phone.page.setViewportSize(viewport);
  await phone.setFontScale(fontScale);
  await waitUntilStable(phone.page);
}

/** Waits for fonts, images and 200 ms without a DOM change. A spinner never stops changing, so the wait ends after 3 s. */
async function waitUntilStable(page: Page): Promise<void> {
  const deadline = Date.now() + 3000;
  let previousHtml = '';
  while (Date.now() < deadline) {
    const { html, isLoaded } = await page.evaluate(() => ({
      html: document.body.innerHTML,
      isLoaded: document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
    }));
    if (isLoaded && html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(200);
  }
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These two rules concern a browser's tab order, which the phone app does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

async function saveOverview(browser: Browser, images: Buffer[], imagePath: string): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1, viewport: { width: 1700, height: 900 } });
  const imageTags = images.map(
    (image) => `<img srcset="data:image/png;base64,${image.toString('base64')} 2x" style="border-radius: 24px">`,
  );
  await page.setContent(
    `<body style="display: inline-flex; align-items: start; gap: 16px; margin: 0; padding: 16px; background: #dcdfe4">
      ${imageTags.join('')}
    </body>`,
  );
  await page.locator('body').screenshot({ path: imagePath });
  await page.close();
}
