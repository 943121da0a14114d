import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { ServerConfig } from './config.js';
import { createDatabase, type Database, deleteExpiredRows } from './database/database.js';
import { createUsageRecorder, type UsageRecorder } from './database/usageRecorder.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const USAGE_FLUSH_INTERVAL_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 100;

// Longer than the common 60 s idle timeout of load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const UPLOAD_TIMEOUT_MS = 20_000;

/** What the server opens, maintains and closes on behalf of the app. */
export interface ServerContext {
  config: ServerConfig;
  logger: Logger;
  database: Database;
  usageRecorder: UsageRecorder;
}

interface RunningServer {
  address: AddressInfo;
  /** Stops accepting connections, completes the requests in flight and closes the database. */
  stop: () => Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  logger: Logger,
  createListener: (context: ServerContext) => RequestListener,
): Promise<RunningServer> {
  const database = createDatabase(config.DATABASE_URL);
  const usageRecorder = createUsageRecorder(database);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: UPLOAD_TIMEOUT_MS },
    createListener({ config, logger, database, usageRecorder }),
  );
  await once(server.listen({ host: config.HOST, port: config.PORT }), 'listening');

  const logFailure = (message: string) => (error: unknown) => logger.error({ err: error }, message);
  const flushUsage = () => usageRecorder.flush().catch(logFailure('writing token usage failed'));
  const cleanUp = () =>
    deleteExpiredRows(database).catch(logFailure('deleting expired rows failed'));
  const timers = [
    setInterval(() => void flushUsage(), USAGE_FLUSH_INTERVAL_MS),
    setInterval(() => void cleanUp(), CLEANUP_INTERVAL_MS),
  ];

  async function stop() {
    // close() ends only the keep-alive connections that are idle when it is called.
    timers.push(setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS));
    await once(server.close(), 'close');
    timers.forEach(clearInterval);
    await flushUsage();
    await database.sequelize.close();
  }

  return { address: server.address() as AddressInfo, stop };
}
