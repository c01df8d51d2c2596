import type { Page } from '@playwright/test';
import type { PermissionKind } from '../../../src/infrastructure/device/permissions/Permissions';
import type { TestFile } from './fileActions';

export { openApp, restartApp } from '../../../dev/automation/simulatedPhone';

export function denyPermission(page: Page, permissionKind: PermissionKind): Promise<void> {
  return page.evaluate(
    (kind) => window.mensioPreview.adapters.permissions.setDenied(kind, true),
    permissionKind,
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
