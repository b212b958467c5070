import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS } from '@sunrafter/shared/dates';

export interface Listener {
  port: number;
  /** Lets calls in progress finish for up to `graceMs`, then cuts them off. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(app: RequestListener, port: number, host: string): Promise<Listener> {
  // A large upload on a weak signal takes long, and proxies expect idle connections to outlive their own.
  const server = createServer({ requestTimeout: HOUR_MS, keepAliveTimeout: 75_000 }, app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 5000) {
      const reaper = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(reaper);
      clearTimeout(deadline);
    },
  };
}
