import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Permissions } from './Permissions';

export function createExpoPermissions(): Permissions {
  let hasRequestedNotifications = false;
  return {
    async getStatus(kind) {
      if (kind === 'camera') {
        return (await Camera.getCameraPermissionsAsync()).status;
      }
      const { status, canAskAgain } = await getPermissionsAsync();
      // Android 13 and later report `denied` before the first prompt.
      const isPromptPending = status === 'denied' && canAskAgain && !hasRequestedNotifications;
      return isPromptPending ? 'undetermined' : status;
    },

    async requestPermission(kind) {
      if (kind === 'camera') {
        return (await Camera.requestCameraPermissionsAsync()).status;
      }
      hasRequestedNotifications = true;
      return (await requestPermissionsAsync()).status;
    },

    openSystemSettings: openSettings,
  };
}
