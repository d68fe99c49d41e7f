import { chromium, type Browser } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findChromiumPath } from '../preview/findChromiumPath';
import { startPreviewServer } from '../preview/server/startPreviewServer';
import { captureScenario, type CaptureOptions, type Theme } from './captureScenario';
import { loadScenarios, type FeatureScenarios } from './loadScenarios';
import { openPhone } from './openPhone';
import { parseOptions, USAGE } from './parseOptions';
import { writeContactSheets, type LabelledImage } from './writeContactSheets';

const OUTPUT_DIRECTORY = 'out/screenshots';

/** Writes a PNG for each scenario and theme, then the contact sheets of each theme. */
async function captureFeature(
  browser: Browser,
  { featureName, scenarios }: FeatureScenarios,
  options: CaptureOptions,
): Promise<void> {
  const { themes, width } = options;
  const featureDirectory = path.join(OUTPUT_DIRECTORY, featureName);
  await mkdir(featureDirectory, { recursive: true });
  const imagesByTheme: Record<Theme, LabelledImage[]> = { light: [], dark: [] };

  for (const scenario of scenarios) {
    const { images, errors } = await captureScenario(scenario, options);
    const hasFailed = errors.length > 0;
    console.log(`${hasFailed ? 'FAILED' : 'ok'} ${featureName}/${scenario.name} at ${width}`);
    errors.forEach(error => console.error(error));
    if (hasFailed) process.exitCode = 1;

    for (const { theme, png } of images) {
      await writeFile(path.join(featureDirectory, `${scenario.name}.${theme}.${width}.png`), png);
      imagesByTheme[theme].push({ label: scenario.name + (hasFailed ? ' (failed)' : ''), png });
    }
  }

  for (const theme of themes) {
    const sheetPaths = await writeContactSheets(browser, imagesByTheme[theme], {
      pathPrefix: `${featureDirectory}.${theme}.${width}`,
      phoneWidth: width,
    });
    sheetPaths.forEach(sheetPath => console.log(`Contact sheet: ${sheetPath}`));
  }
}

async function captureScreenshots(): Promise<void> {
  const { filters, themes, widths } = parseOptions();
  const features = await loadScenarios(filters);
  if (features.length === 0) {
    throw new Error(`No scenario matches ${filters.join(' or ')}`);
  }

  const server = await startPreviewServer();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const phone = await openPhone(browser, server);

  for (const feature of features) {
    for (const width of widths) {
      await captureFeature(browser, feature, { phone, themes, width });
    }
  }
  await Promise.all([browser.close(), server.close()]);
}

captureScreenshots().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(1);
});
