import type { Page } from '@playwright/test';
import type { LifecycleEvent } from '../../../src/infrastructure/device/lifecycle/Lifecycle';
import type { ScheduledNotification } from '../../../src/infrastructure/device/notifications/Notifications';
import type { PermissionKind } from '../../../src/infrastructure/device/permissions/Permissions';
import type { TestFile } from './fileActions';

export { openApp, restartApp } from '../../../dev/automation/simulatedPhone';

export function denyPermission(page: Page, permissionKind: PermissionKind): Promise<void> {
  return page.evaluate(
    (kind) => window.mensioPreview.adapters.permissions.setDenied(kind, true),
    permissionKind,
  );
}

export function grantPermission(page: Page, permissionKind: PermissionKind): Promise<void> {
  return page.evaluate(
    (kind) => window.mensioPreview.adapters.permissions.setDenied(kind, false),
    permissionKind,
  );
}

export function emitLifecycleEvent(page: Page, lifecycleEvent: LifecycleEvent): Promise<void> {
  return page.evaluate(
    (event) => window.mensioPreview.adapters.lifecycle.emitEvent(event),
    lifecycleEvent,
  );
}

/** Sets what the camera photographs and scans for a QR code. */
export function setCameraImage(
  page: Page,
  { mimeType, buffer }: Omit<TestFile, 'name'>,
): Promise<void> {
  return page.evaluate(
    (imageUrl) => window.mensioPreview.adapters.camera.setImage(imageUrl),
    `data:${mimeType};base64,${buffer.toString('base64')}`,
  );
}

export function listNotifications(page: Page): Promise<ScheduledNotification[]> {
  return page.evaluate(() => window.mensioPreview.adapters.notifications.schedule);
}

export function tapNotification(page: Page, notification: ScheduledNotification): Promise<void> {
  return page.evaluate(
    (target) => window.mensioPreview.adapters.notifications.tapNotification(target),
    notification.target,
  );
}
