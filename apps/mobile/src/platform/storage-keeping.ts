/** A phone never deletes an app's files to make room. */
export const isStorageKept = (): Promise<boolean> => Promise.resolve(true);
