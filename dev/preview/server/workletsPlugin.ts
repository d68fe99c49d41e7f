import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SCRIPT_FILE_PATTERN = /\.[jt]sx?$/;
const WORKLET_SOURCE_PATTERN = /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

/** Applies the worklets Babel plugin, which records the closures that Reanimated hooks observe. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename = id] = id.split('?');
    const isPrebundled = filename.includes('/.vite/');
    if (isPrebundled || !SCRIPT_FILE_PATTERN.test(filename) || !WORKLET_SOURCE_PATTERN.test(code)) {
      return null;
    }

    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      retainLines: true,
      presets: ['@babel/preset-typescript'],
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        ['react-native-worklets/plugin', { disableSourceMaps: true }],
      ],
    });
    return { code: result?.code ?? code, map: null };
  },
};
