import { inertType, type FileRecord } from '@sunrafter/shared/entities/fileRecord';
import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { Glyph } from '../../components/Icon';

type Typed = Pick<FileRecord, 'mime'>;

/** Whether it may be shown as what it claims to be. HTML and SVG may not: they could run as a page. */
export const isViewable = ({ mime }: Typed): boolean => inertType(mime) !== 'application/octet-stream';

export const isPicture = (file: Typed): boolean => isViewable(file) && file.mime.startsWith('image/');

export function iconOf({ mime }: Typed): Glyph {
  if (mime.startsWith('image/')) return FileImage;
  if (/spreadsheet|excel|csv/.test(mime)) return FileSpreadsheet;
  return /pdf|word|text/.test(mime) ? FileText : File;
}
