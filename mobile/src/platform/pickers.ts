import { getDocumentAsync } from 'expo-document-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import type { LocalFile } from '../sync/Editor';

export const pickedPhotos = ({ assets }: ImagePickerResult): LocalFile[] =>
  (assets ?? []).map(({ uri, fileName, mimeType, fileSize = 0 }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType ?? 'image/jpeg',
    sizeBytes: fileSize,
  }));

export async function pickDocuments(type: string, multiple: boolean): Promise<LocalFile[]> {
  // With `base64` on, a browser would read a file of any size into memory before it could be refused.
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size = 0 }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
    sizeBytes: size,
  }));
}
