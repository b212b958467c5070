import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { WebView } from 'react-native-webview';
import { paper } from '../../pdf/paper';
import { PDF_MIME, printableSize, type DocumentServices } from '../../services/documents';

/** Android would otherwise scale a document's text by the system's font size. */
const TEXT_ZOOM = 100;

export const documentServices: DocumentServices = {
  async renderPdf(html, name) {
    // iOS takes the margins from here, and Android from the document's `@page` rule.
    const { uri } = await printToFileAsync({ html, ...paper, textZoom: TEXT_ZOOM });
    return { uri, name, mime: PDF_MIME, sizeBytes: new File(uri).size };
  },
  async printableImage(uri) {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const resized = await ImageManipulator.manipulate(original).resize(printableSize(original)).renderAsync();
    const { base64, width, height } = await resized.saveAsync({ format: SaveFormat.PNG, base64: true });
    return { dataUrl: `data:image/png;base64,${base64}`, width, height };
  },
  DocumentView: ({ html, title }) => (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      textZoom={TEXT_ZOOM}
    />
  ),
};
