import { PDF_MIME, printableSize, type DocumentServices } from '../../services/documents';
import { DocumentView } from './DocumentView';
import type { PdfWriter } from './pdfWriter';

/** Long enough for the first screen and the first sync to have had the device to themselves. */
const PRELOAD_AFTER_MS = 5000;

let writer: Promise<PdfWriter> | undefined;

const loadWriter = (): Promise<PdfWriter> =>
  (writer ??= import('./pdfWriter')
    .then(({ createPdfWriter }) => createPdfWriter())
    .catch((error: unknown) => {
      writer = undefined;
      throw error;
    }));

// The writer is too large for start-up, yet has to be here before the network goes.
for (const event of ['load', 'online'])
  window.addEventListener(event, () => setTimeout(() => void loadWriter().catch(console.warn), PRELOAD_AFTER_MS));

export const documentServices: DocumentServices = {
  async renderPdf(html, name) {
    const pdf = await (await loadWriter())(html);
    return { uri: URL.createObjectURL(pdf), name, mime: PDF_MIME, sizeBytes: pdf.size };
  },
  async printableImage(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const size = printableSize(image);
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'high' });
    context.drawImage(image, 0, 0, size.width, size.height);
    return { dataUrl: canvas.toDataURL('image/png'), ...size };
  },
  DocumentView,
};
