import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the picker's copy of a file, then deletes it: it holds private details. */
export async function takeBytes(
  { uri }: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    checkSize(copy.size);
    return await copy.bytes();
  } finally {
    if (copy.exists) copy.delete();
  }
}
