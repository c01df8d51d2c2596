import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, PickedFile } from './FilePicker';

function listPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
  }));
}

export function createExpoFilePicker(): FilePicker {
  return {
    async pickPhotos(selectionLimit) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        orderedSelection: true,
        // ImageProcessor decodes HEIC, so transcoding here would compress the photo twice.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return listPickedPhotos(result);
    },

    async pickDocuments({ mimeTypes, allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
    },

    async getPendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? listPickedPhotos(result) : [];
    },
  };
}
