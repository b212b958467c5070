import type { Clock } from '@sunrafter/shared/dates';
import { Refusal, type Problem } from '@sunrafter/shared/problems';
import { SERVER_TIME_HEADER } from '@sunrafter/shared/sync/wire';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ServerAddress } from '../services/device';

const DEFAULT_STALL_MS = 20_000;

/** Upload progress events stop once the OS has buffered the body, and a slow link takes minutes to flush the buffer. */
const UPLOAD_TIMEOUT_MULTIPLIER = 6;

/** A smaller correction of the clock is not worth storing. */
const CLOCK_TOLERANCE_MS = 1000;

/** No whole answer came from our server: no network, a time-out, a proxy's error page or a captive portal. */
export class Unreachable extends Error {}

export interface Call extends Pick<AxiosRequestConfig, 'method' | 'data' | 'params'> {
  url: string;
  token?: string;
  signal?: AbortSignal;
  /** Asks for bytes in place of JSON. */
  binary?: boolean;
  /** How long the server is expected to stay silent. */
  waitMs?: number;
  onUploadProgress?(fraction: number): void;
}

export interface Reply<T> {
  body: T;
  text: string;
}

/** The app's one way to the server. A call returns our server's answer, or throws its `Refusal` or `Unreachable`. */
export class HttpClient implements Clock {
  /** The server's clock minus the device's. */
  clockOffsetMs = 0;
  language = 'en';
  private readonly axios: AxiosInstance;

  constructor(
    private readonly server: ServerAddress,
    private readonly deviceClock: Clock,
    private readonly onClockSet: (offsetMs: number) => void,
  ) {
    this.axios = axios.create({
      baseURL: server.url,
      adapter: server.adapter,
      validateStatus: null,
      transformResponse: [],
      maxRedirects: 0,
    });
  }

  /** The time by the server's clock, as near as the device knows it. */
  now(): number {
    return this.deviceClock.now() + this.clockOffsetMs;
  }

  async call<T>(call: Call): Promise<Reply<T>> {
    const sentAt = this.deviceClock.now();
    const { status, headers, data } = await this.send(call);
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (!serverTime) throw new Unreachable();
    this.correctClock(serverTime, sentAt);
    if (typeof data !== 'string') {
      if (status >= 400)
        throw new Refusal(status === 401 ? 'unauthenticated' : status < 500 ? 'not_found' : 'server_error');
      return { body: data as T, text: '' };
    }

    let body: unknown;
    try {
      body = status === 204 ? undefined : JSON.parse(data);
    } catch (cause) {
      throw new Unreachable(undefined, { cause });
    }
    if (status >= 400) throw Refusal.from((body as { error: Problem }).error);
    return { body: body as T, text: data };
  }

  /** The server's time lies somewhere between call and reply, which are hours apart if the app slept meanwhile. */
  private correctClock(serverTime: number, sentAt: number): void {
    const offsetMs = Math.max(serverTime - this.deviceClock.now(), Math.min(this.clockOffsetMs, serverTime - sentAt));
    if (Math.abs(offsetMs - this.clockOffsetMs) > CLOCK_TOLERANCE_MS) this.onClockSet((this.clockOffsetMs = offsetMs));
  }

  /** The deadline moves with each byte, so a slow link gets its time and a stalled one does not. */
  private async send({
    token,
    signal,
    binary,
    waitMs = 0,
    onUploadProgress,
    ...config
  }: Call): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const multiplier = config.data instanceof FormData ? UPLOAD_TIMEOUT_MULTIPLIER : 1;
    const timeoutMs = waitMs + (this.server.stallMs ?? DEFAULT_STALL_MS) * multiplier;
    let isOver = false;
    let deadline: ReturnType<typeof setTimeout> | undefined;
    const extendDeadline = (): void => {
      clearTimeout(deadline);
      if (!isOver) deadline = setTimeout(abort, timeoutMs);
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    extendDeadline();
    try {
      return await this.axios.request({
        ...config,
        signal: controller.signal,
        responseType: binary ? 'arraybuffer' : 'text',
        headers: {
          'Accept-Language': this.language,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        onDownloadProgress: extendDeadline,
        onUploadProgress({ progress = 0 }) {
          extendDeadline();
          onUploadProgress?.(progress);
        },
      });
    } catch (cause) {
      throw new Unreachable(undefined, { cause });
    } finally {
      signal?.removeEventListener('abort', abort);
      isOver = true;
      clearTimeout(deadline);
    }
  }
}
