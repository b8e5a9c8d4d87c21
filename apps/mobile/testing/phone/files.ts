import { Platform } from 'react-native';

/** The phone's files, and what the user will choose in its pickers. Null cancels a picker. */
export const files = {
  stored: new Map<string, Uint8Array>(),
  picked: null as string | null,
};

class File {
  readonly uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  static async pickFileAsync() {
    return files.picked
      ? { result: new File(files.picked), canceled: false }
      : { result: null, canceled: true };
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1);
  }

  get size() {
    return files.stored.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return files.stored.get(this.uri)!;
  }

  write(bytes: Uint8Array) {
    files.stored.set(this.uri, bytes);
  }

  delete() {
    if (!files.stored.delete(this.uri)) throw new Error('The file does not exist');
  }
}

class Directory {
  constructor(readonly uri: string) {}

  /** The user takes the folder that it opens on, unless Android refuses it, as it does Downloads. */
  static async pickDirectoryAsync(initialUri = 'content://documents/Download') {
    if (files.picked && !initialUri.endsWith('Download')) return new Directory(files.picked);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('The file picker was cancelled by the user'), { code });
  }

  createFile(name: string) {
    return new File(this, name);
  }
}

/** Stands in for expo-file-system. */
export const fileSystem = { File, Directory, Paths: { cache: new Directory('file:///cache') } };
