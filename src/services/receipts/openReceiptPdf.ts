import type { ServiceContext } from '../ServiceContext';

/** Offers the PDF to the phone's viewers through the share sheet. */
export function openReceiptPdf({ adapters }: ServiceContext, imagePath: string): Promise<void> {
  return adapters.sharing.shareFile(adapters.fileStorage.getDocumentUri(imagePath), 'pdf');
}
