import { download } from './download';
import type { TextFile } from './files';

export async function offerFile({ name, mimeType, text }: TextFile) {
  download(new File([text], name, { type: mimeType }));
}
