import type { ComponentType } from 'react';
import type { LocalFile } from '../sync/Editor';

export const PDF_MIME = 'application/pdf';

/** Sharp on paper at a logo's size, and small enough to send. */
const MAX_IMAGE_PIXELS = 700;

export interface PrintableImage {
  /** A PNG, the one format with transparency that every PDF writer takes. */
  dataUrl: string;
  width: number;
  height: number;
}

type Size = Omit<PrintableImage, 'dataUrl'>;

export function printableSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export interface DocumentViewProps {
  html: string;
  title: string;
}

/** Documents come from `pdfDocument`. All of this works offline. */
export interface DocumentServices {
  renderPdf(html: string, fileName: string): Promise<LocalFile>;
  printableImage(uri: string): Promise<PrintableImage>;
  /** Shows a document as one long sheet that fills its parent. Android and mobile browsers can't embed a PDF. */
  DocumentView: ComponentType<DocumentViewProps>;
}
