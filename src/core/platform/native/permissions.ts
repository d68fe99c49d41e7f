import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { Permissions } from '../platformServices';

const RESULT_BY_PERMISSION_STATUS = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
} as const;

export const permissions: Permissions = {
  async requestCameraPermission(): Promise<'granted' | 'denied' | 'unavailable'> {
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    // request() prompts only when the system still allows it, so no check() is needed first.
    return RESULT_BY_PERMISSION_STATUS[await request(permission)];
  },

  openSystemSettings: () => openSettings('application'),
};
