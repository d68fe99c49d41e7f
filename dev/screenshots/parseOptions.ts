import { parseArgs } from 'node:util';

import { PHONE_HEIGHT_BY_WIDTH, type PhoneWidth } from '../preview/phoneSizes';
import type { Theme } from './captureScenario';

export const USAGE = `Usage: npm run screenshots -- [filter...] [options]

  filter                 Regular expression for <feature>/<scenario>, such as orders/ or empty
  --theme <light|dark>   Default: both
  --width <320|390|430>  Repeatable. Default: 390 and 320`;

interface ScreenshotOptions {
  filters: RegExp[];
  themes: Theme[];
  widths: PhoneWidth[];
}

function assertAllowed(optionName: string, values: string[], allowedValues: string[]): void {
  const invalidValue = values.find(value => !allowedValues.includes(value));
  if (invalidValue !== undefined) {
    throw new Error(
      `--${optionName} must be one of ${allowedValues.join(', ')}, received "${invalidValue}"`,
    );
  }
}

export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
      width: { type: 'string', multiple: true, default: ['390', '320'] },
    },
  });
  assertAllowed('theme', values.theme, ['light', 'dark']);
  assertAllowed('width', values.width, Object.keys(PHONE_HEIGHT_BY_WIDTH));

  return {
    filters: positionals.map(pattern => new RegExp(pattern)),
    themes: values.theme as Theme[],
    widths: values.width.map(Number) as PhoneWidth[],
  };
}
