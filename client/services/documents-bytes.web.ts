import type { DocumentPickerAsset } from 'expo-document-picker';

export async function takeBytes(
  { uri, file }: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('This browser could not open the file.');
  checkSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
