import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { SharedFileType, Sharing } from './Sharing';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

export function createExpoSharing(): Sharing {
  let pendingShare: Promise<void> | null = null;
  return {
    shareFile(uri, fileType) {
      // Android rejects a call while its sheet is open, so a double tap joins the first call.
      pendingShare ??= shareAsync(uri, SHARING_OPTIONS[fileType]).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
  };
}
