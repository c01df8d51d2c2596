import { useCallback, useEffect, useState } from 'react';
import type {
  PermissionKind,
  PermissionStatus,
} from '../infrastructure/device/permissions/Permissions';
import { useAdapters } from './useAdapters';
import { useLifecycleEvent } from './useLifecycleEvent';

interface Permission {
  status: PermissionStatus;
  /** Resolves with whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** Tracks a permission. System settings report no change, so it is read again on return. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  const refreshStatus = useCallback(() => {
    void permissions.getStatus(kind).then(setStatus);
  }, [kind, permissions]);
  useEffect(refreshStatus, [refreshStatus]);
  useLifecycleEvent('foreground', refreshStatus);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(kind);
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }, [kind, permissions]);

  return { status, requestPermission };
}
