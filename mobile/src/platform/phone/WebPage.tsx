import { memo, useImperativeHandle, useMemo, useReducer, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../../services/roof';

export const WebPage = memo(function WebPage({ html, label, ref, onMessage }: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  // The system may end the page's process to free memory, and only a new view gets another.
  const [generation, restart] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(ref, () => ({ post: (message) => view.current?.postMessage(message) }), []);
  return (
    <WebView
      key={generation}
      ref={view}
      accessibilityLabel={label}
      source={source}
      originWhitelist={['*']}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.page}
    />
  );
});

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
