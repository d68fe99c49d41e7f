import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const mockEvaluatedModules = new Set<string>();

function mockRecordEvaluation(moduleName: string) {
  mockEvaluatedModules.add(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('../../src/screens/products/ProductEditorScreen', () =>
  mockRecordEvaluation('../../src/screens/products/ProductEditorScreen'),
);
jest.mock('react-native-reanimated-carousel', () =>
  mockRecordEvaluation('react-native-reanimated-carousel'),
);
jest.mock('react-native-image-picker', () => mockRecordEvaluation('react-native-image-picker'));
jest.mock('@bam.tech/react-native-image-resizer', () =>
  mockRecordEvaluation('@bam.tech/react-native-image-resizer'),
);

test('the first screen does not evaluate the editor or the carousel', async () => {
  await renderApp();

  await screen.findByLabelText('Orders: 0');

  expect(mockEvaluatedModules).toEqual(new Set());
});

test('the native photo adapter does not evaluate the picker or the resizer before its first call', () => {
  const { photos } = jest.requireActual('../../src/core/platform/native/photos');

  expect(photos.takePhoto).toBeInstanceOf(Function);
  expect(mockEvaluatedModules).toEqual(new Set());
});
