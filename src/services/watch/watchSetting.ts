import type { DeviceSetting } from '../../infrastructure/database/deviceSettings';

/** `lastCommandId` identifies the latest command that was applied or discarded. */
export const WATCH_SETTING: DeviceSetting<{ lastCommandId: string | null }> = {
  key: 'watch',
  defaultValue: { lastCommandId: null },
};
