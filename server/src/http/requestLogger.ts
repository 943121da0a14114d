import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

function getLogLevel({ path }: Request, { statusCode }: Response) {
  if (statusCode >= 500) return 'error';
  return path.startsWith('/health/') ? 'debug' : 'info';
}

/** Logs one line per request. The default serializers would add the URL, headers and address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    customLogLevel: getLogLevel,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ req, statusCode, headersSent }: Response) => ({
        route: (req.route as { path: string } | undefined)?.path,
        statusCode: headersSent ? statusCode : undefined,
      }),
      err: serializeError,
    },
  });
}
