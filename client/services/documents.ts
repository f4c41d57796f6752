import { checkFileSize } from '@roundbrush/core/contacts/file-error';
import { getDocumentAsync } from 'expo-document-picker';
import { takeBytes } from './documents-bytes';

/** Null if the picker is closed. Rejects a file over the limit without reading it. */
export async function pickContactFile() {
  // Phones disagree on the types of CSV and vCard, and grey out the others.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.name, bytes: await takeBytes(asset, checkFileSize) };
}
