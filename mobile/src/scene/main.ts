/** The script of the 3D page. It runs in a web view on a phone, and in a sandboxed frame in a browser. */
import type { SceneState, ToScene } from './messages';
import { RoofScene } from './RoofScene';

declare const window: Window & { ReactNativeWebView?: { postMessage(text: string): void } };

function tellApp(state: SceneState): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(state);
  else parent.postMessage(state, '*');
}

function listen(canvas: HTMLCanvasElement, context: WebGL2RenderingContext): void {
  let scene: RoofScene | undefined;
  function receive({ data, source }: MessageEvent<string>): void {
    if (source && source !== parent) return;
    const message = JSON.parse(data) as ToScene;
    if ('roof' in message) scene ??= new RoofScene(canvas, context, message.roof);
    else if ('sunPath' in message) scene?.setSunPath(message.sunPath);
    else scene?.light(message.light);
  }
  // Android's web view sends to the document, and iOS's to the window. Capturing hears both.
  addEventListener('message', receive, { capture: true });
}

const canvas = document.querySelector('canvas')!;
const context = canvas.getContext('webgl2', { stencil: true });
if (context) listen(canvas, context);
tellApp(context ? 'ready' : 'unavailable');
