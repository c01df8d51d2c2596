import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createExpoPermissions } from './createExpoPermissions';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const REPEATABLE_DENIAL = { status: 'denied', canAskAgain: true };

it('reports the camera as denied while Android still allows a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);

  expect(await createExpoPermissions().getStatus('camera')).toBe('denied');
});

it.each([
  [REPEATABLE_DENIAL, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('maps the notification response %j to %s before a prompt', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoPermissions().getStatus('notifications')).toBe(expected);
});

it('reports notifications as denied after the user declines the prompt', async () => {
  getPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);
  requestPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);
  const permissions = createExpoPermissions();

  await permissions.requestPermission('notifications');

  expect(await permissions.getStatus('notifications')).toBe('denied');
});
