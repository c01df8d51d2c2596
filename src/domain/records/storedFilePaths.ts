export const RECEIPTS_DIRECTORY = 'receipts';
export const ARCHIVES_DIRECTORY = 'archives';

/** The subdirectories of the document directory that hold the files of records. */
export const STORED_FILE_DIRECTORIES = [RECEIPTS_DIRECTORY, ARCHIVES_DIRECTORY];

/** Matches every valid `imagePath` and `zipPath`, and no path outside their directories. */
export const STORED_FILE_PATH = /^(receipts\/[\w-]+\.(jpg|pdf)|archives\/[\w-]+\.zip)$/;
