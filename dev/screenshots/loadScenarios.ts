import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export interface FeatureScenarios {
  featureName: string;
  scenarios: Scenario[];
}

/**
 * Loads the scenarios whose `<feature>/<name>` matches one of `filters`, or all without a filter.
 * A feature is a file in scenarios/.
 */
export async function loadScenarios(filters: RegExp[]): Promise<FeatureScenarios[]> {
  const features: FeatureScenarios[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const featureName = path.basename(fileName, '.ts');
    const module: { scenarios: Scenario[] } = await import(
      pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href
    );
    const scenarios = module.scenarios.filter(
      ({ name }) =>
        filters.length === 0 || filters.some(filter => filter.test(`${featureName}/${name}`)),
    );
    if (scenarios.length > 0) features.push({ featureName, scenarios });
  }
  return features;
}
