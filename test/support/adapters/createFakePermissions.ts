import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../../src/infrastructure/device/permissions/Permissions';

interface FakePermissions extends Permissions {
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
  /** Sets the user's response to the system prompt. The default is `granted`. */
  setPromptResponse(kind: PermissionKind, response: 'granted' | 'denied'): void;
}

/** Like iOS, it prompts only while the status is `undetermined`, which is the initial status. */
export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionKind, PermissionStatus> = {
    camera: 'undetermined',
    notifications: 'undetermined',
  };
  const promptResponses: typeof statuses = { camera: 'granted', notifications: 'granted' };

  return {
    getStatus: async (kind) => statuses[kind],
    async requestPermission(kind) {
      if (statuses[kind] === 'undetermined') {
        statuses[kind] = promptResponses[kind];
      }
      return statuses[kind];
    },
    openSystemSettings: async () => undefined,
    setStatus(kind, status) {
      statuses[kind] = status;
    },
    setPromptResponse(kind, response) {
      promptResponses[kind] = response;
    },
  };
}
