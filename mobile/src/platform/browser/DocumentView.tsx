import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SHEET_PIXELS } from '../../pdf/paper';
import type { DocumentViewProps } from '../../services/documents';
import { fontUrls } from './documentFonts';

const fontFaces = Object.entries(fontUrls)
  .map(
    ([weight, url]) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${url}") }`,
  )
  .join('');

export function DocumentView({ html, title }: DocumentViewProps): ReactElement {
  const [room, setRoom] = useState<LayoutRectangle>();
  const scale = (room?.width ?? 0) / SHEET_PIXELS;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && scale > 0 && (
        <iframe
          title={title}
          srcDoc={html.replace('</head>', `<style>${fontFaces}</style></head>`)}
          // It runs no script. Sharing the origin lets it load the app's fonts.
          sandbox="allow-same-origin"
          width={SHEET_PIXELS}
          height={Math.ceil(room.height / scale)}
          style={{ position: 'absolute', border: 0, transformOrigin: '0 0', transform: `scale(${scale})` }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
