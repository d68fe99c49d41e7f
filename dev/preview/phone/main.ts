import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

import { parsePhoneLaunchOptions } from '../phoneLaunchOptions';

const fontUrlByPath = {
  ...import.meta.glob<string>('../../../src/assets/fonts/*.ttf', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
  'Ionicons.ttf': iconFontUrl,
};

/** Registers the font under its file name, as both native projects do. */
async function loadFont(path: string, url: string): Promise<void> {
  const fontFamily = path.replace(/^.*\/|\.ttf$/g, '');
  document.fonts.add(await new FontFace(fontFamily, `url(${url})`).load());
}

async function startPhone(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...Object.entries(fontUrlByPath).map(([path, url]) => loadFont(path, url)),
  ]);
  // react-native-skia reads the CanvasKit global when it is imported.
  const { launchApp } = await import('./launchApp');
  await launchApp(parsePhoneLaunchOptions(location.search));
}

function showStartupError(error: unknown): void {
  const message = document.createElement('p');
  message.id = 'startup-error';
  message.textContent = `The app did not start: ${String(error)}`;
  document.body.replaceChildren(message);
}

startPhone().catch(showStartupError);
