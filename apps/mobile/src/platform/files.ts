import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share, ToastAndroid } from 'react-native';

const DOCUMENTS = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Null when the user cancels. Any type can be picked: Android's providers label CSV in many ways. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (!file) return null;
  // On Android this is the end of a document's id, which is a path or a mere number.
  const name = /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? 'The chosen file';
  return { name, size: file.size, read: () => file.bytes() };
}

/** Resolves false when the user cancels. */
export async function saveFile(name: string, type: string, bytes: Uint8Array): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    const { action } = await Share.share({ url: file.uri }).finally(() => file.delete());
    return action === Share.sharedAction;
  }
  // Android's Share takes only text, so the user picks a folder. A name in use gets a number.
  // Since Android 11 its picker refuses Downloads. The system's toast shows above that picker.
  ToastAndroid.show('Choose a folder other than Downloads', ToastAndroid.LONG);
  const folder = await Directory.pickDirectoryAsync(DOCUMENTS).catch((error: unknown) => {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  folder?.createFile(name, type).write(bytes);
  return folder !== null;
}
