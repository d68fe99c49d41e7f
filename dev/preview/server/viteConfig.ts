import path from 'node:path';
import type { InlineConfig } from 'vite';

import { workletsPlugin } from './workletsPlugin';

/** The `.web.*` entries select the browser implementations inside libraries; src/ has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/**
 * Libraries that contain JSX, CommonJS or worklets, or have hundreds of modules. Listing them keeps
 * Vite from discovering one late and reloading the page in the middle of a test.
 */
const prebundledDependencies = [
  '@hookform/resolvers/zod',
  '@react-native-vector-icons/ionicons/static',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'axios',
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-dom/client',
  'react-hook-form',
  'react-native',
  'react-native-draggable-flatlist',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-reanimated-carousel',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-skia',
  'react-native-skia/lib/module/web',
  'react-native-url-polyfill',
  'react-native-worklets',
  'victory-native',
  'zod',
];

export const viteConfig: InlineConfig = {
  configFile: false,
  root: path.join(__dirname, '..'),
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: 'true', 'process.env': '{}' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    include: prebundledDependencies,
    noDiscovery: true,
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
    },
  },
};
