import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../../src/infrastructure/device/permissions/Permissions';

interface FakePermissions extends Permissions {
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptAnswer(kind: PermissionKind, answer: 'granted' | 'denied'): void;
}

/** Like iOS, it prompts only while the status is `undetermined`, which is the initial status. */
export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionKind, PermissionStatus> = {
    camera: 'undetermined',
    notifications: 'undetermined',
  };
  const promptAnswers: typeof statuses = { camera: 'granted', notifications: 'granted' };

  return {
    getStatus: async (kind) => statuses[kind],
    async requestPermission(kind) {
      if (statuses[kind] === 'undetermined') {
        statuses[kind] = promptAnswers[kind];
      }
      return statuses[kind];
    },
    openSystemSettings: async () => undefined,
    setStatus(kind, status) {
      statuses[kind] = status;
    },
    setPromptAnswer(kind, answer) {
      promptAnswers[kind] = answer;
    },
  };
}
