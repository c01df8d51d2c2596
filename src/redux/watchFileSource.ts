import type { AppThunk } from './createAppStore';

/**
 * Reports the image source of `imagePath`, or `null` for a missing file, now and whenever stored
 * files change. Returns a function that stops it. As a query, every row of a scrolling list would
 * dispatch three actions to all subscribers of the store.
 */
export function watchFileSource(
  imagePath: string,
  onSource: (source: string | null) => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, { database, adapters: { crashReporter, fileStorage } }) => {
    let isWatching = true;

    async function reportSource(): Promise<void> {
      const source = await fileStorage
        .findImageSource(fileStorage.getDocumentUri(imagePath))
        .catch((error: unknown) => {
          crashReporter.captureError(error);
          return null;
        });
      if (isWatching) {
        onSource(source);
      }
    }

    const removeListener = database.addChangeListener((topics) =>
      topics.includes('file') ? reportSource() : undefined,
    );
    void reportSource();
    return () => {
      isWatching = false;
      removeListener();
    };
  };
}
