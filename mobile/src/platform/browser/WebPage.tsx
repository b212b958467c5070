import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { WebPageProps } from '../../services/roof';

/** The sandbox gives the page no origin, so a message can only be addressed to its window, and told by it. */
export function WebPage({ html, label, ref, onMessage }: WebPageProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ post: (message) => frame.current?.contentWindow?.postMessage(message, '*') }), []);
  useLayoutEffect(() => {
    function receive({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
