import { format } from 'node:util';

import { isLibraryWarning } from '../libraryWarnings';

// Messages are recorded, not thrown, because React and the app's error handling would catch a throw.
// A test that expects one replaces the method with jest.spyOn(console, 'error').
const messages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]): void => {
    const message = format(...values);
    if (!isLibraryWarning(message)) {
      messages.push(`console.${method}: ${message}`);
    }
  };
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
