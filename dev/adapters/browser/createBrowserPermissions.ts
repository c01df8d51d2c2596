import type {
  PermissionKind,
  Permissions,
} from '../../../src/infrastructure/device/permissions/Permissions';
import type { FakeLifecycle } from '../createFakeLifecycle';

export const PERMISSION_KINDS: PermissionKind[] = ['camera', 'notifications'];

export interface BrowserPermissions extends Permissions {
  isDenied(kind: PermissionKind): boolean;
  /** Acts as a visit to system settings: the app leaves the foreground and returns to it. */
  setDenied(kind: PermissionKind, isDenied: boolean): void;
}

/** A permission is granted until `setDenied` denies it. The choice survives a reload. */
export function createBrowserPermissions(lifecycle: FakeLifecycle): BrowserPermissions {
  const permissions: BrowserPermissions = {
    isDenied: (kind) => localStorage.getItem(`permission:${kind}`) === 'denied',
    setDenied(kind, isDenied) {
      lifecycle.emitEvent('background');
      localStorage.setItem(`permission:${kind}`, isDenied ? 'denied' : 'granted');
      lifecycle.emitEvent('foreground');
    },
    getStatus: async (kind) => (permissions.isDenied(kind) ? 'denied' : 'granted'),
    requestPermission: (kind) => permissions.getStatus(kind),
    async openSystemSettings() {
      for (const kind of PERMISSION_KINDS.filter(permissions.isDenied)) {
        permissions.setDenied(kind, !confirm(`System settings: allow ${kind} for Mensio?`));
      }
    },
  };
  return permissions;
}
