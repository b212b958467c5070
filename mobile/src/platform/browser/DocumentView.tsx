import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SHEET_PIXELS } from '../../pdf/paper';
import type { DocumentViewProps } from '../../services/documents';
import { fontUrls } from './documentFonts';

function lendFonts({ contentDocument }: HTMLIFrameElement): void {
  for (const [weight, url] of Object.entries(fontUrls))
    contentDocument?.fonts.add(new FontFace('Inter', `url("${url}")`, { weight }));
}

export function DocumentView({ html, title }: DocumentViewProps): ReactElement {
  const [room, setRoom] = useState<LayoutRectangle>();
  const scale = (room?.width ?? 0) / SHEET_PIXELS;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && scale > 0 && (
        <iframe
          title={title}
          srcDoc={html}
          // It runs no script. Sharing the origin only lets the app reach in with its fonts.
          sandbox="allow-same-origin"
          onLoad={({ currentTarget }) => lendFonts(currentTarget)}
          width={SHEET_PIXELS}
          height={Math.ceil(room.height / scale)}
          style={{ position: 'absolute', border: 0, transformOrigin: '0 0', transform: `scale(${scale})` }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
