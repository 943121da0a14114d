import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppDependencies } from './app.js';
import { deleteExpiredRows } from './database/database.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const IDLE_CONNECTION_POLL_MS = 100;

// Longer than the common 60 s idle timeout of load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const UPLOAD_TIMEOUT_MS = 20_000;

export interface RunningServer {
  address: AddressInfo;
  /** Stops accepting connections, completes the requests in flight and closes the database. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  { config, database, logger }: Pick<AppDependencies, 'config' | 'database' | 'logger'>,
): Promise<RunningServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: UPLOAD_TIMEOUT_MS },
    app,
  );
  await once(server.listen({ host: config.HOST, port: config.PORT }), 'listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.error({ err: error }, 'deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  async function stop() {
    clearInterval(cleanupTimer);
    // close() ends only the keep-alive connections that are idle when it is called.
    const pollTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    await once(server.close(), 'close');
    clearInterval(pollTimer);
    await database.sequelize.close();
  }

  return { address: server.address() as AddressInfo, stop };
}
