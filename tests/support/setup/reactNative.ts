import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./ModalMock').ModalMock,
}));

setUpTests();

// findBy… and waitFor include real HTTP round trips and, in a cold run, the transform of each module
// that a screen loads on first use.
configure({ asyncUtilTimeout: 45_000 });
