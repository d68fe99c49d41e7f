import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA' },
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
  },
  request: jest.fn(),
  openSettings: jest.fn(),
}));

test.each(['ios', 'android'] as const)('requests the camera permission of %s', async platform => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestCameraPermission();
  replacedPlatform.restore();

  expect(request).toHaveBeenLastCalledWith(`${platform}.permission.CAMERA`);
});

test.each([
  { status: 'granted', expected: 'granted' },
  { status: 'limited', expected: 'granted' },
  { status: 'denied', expected: 'denied' },
  { status: 'blocked', expected: 'denied' },
  { status: 'unavailable', expected: 'unavailable' },
] as const)('maps the status $status to $expected', async ({ status, expected }) => {
  jest.mocked(request).mockResolvedValue(status);

  await expect(permissions.requestCameraPermission()).resolves.toBe(expected);
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
