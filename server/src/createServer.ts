import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { MAX_BODY_BYTES, type ErrorResponse } from '../../src/api/syncProtocol';
import type { SyncStore } from './SyncStore';
import { authenticateRequest } from './authenticateRequest';
import { describeError } from './describeError';
import { HttpError } from './errors';
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from './readConfiguration';
import { registerMediaRoutes } from './routes/registerMediaRoutes';
import { registerSyncRoutes } from './routes/registerSyncRoutes';

const REQUEST_TIMEOUT_MS = 300_000;

interface ServerOptions extends Pick<FastifyServerOptions, 'logger' | 'forceCloseConnections'> {
  rateLimitPerMinute?: number;
}

function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const statusCode = error.statusCode ?? 500;
  reply.code(statusCode);
  if (error instanceof HttpError || statusCode < 500) {
    return { code: error.code, message: error.message };
  }
  // The other fields of a PostgreSQL error can quote a row, including its payload.
  request.log.error({ code: error.code, stack: error.stack }, describeError(error));
  return { code: 'INTERNAL_ERROR', message: 'Internal server error' };
}

async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    { req: request, res: reply, responseTime: reply.elapsedTime },
    'request completed',
  );
}

/** Decodes a body at once, which is faster than Fastify's decoding of each chunk. */
function addJsonParser(server: FastifyInstance): void {
  // The routes copy named fields and never merge a body, so it needs no scan for prototype keys.
  const parseJson = server.getDefaultJsonParser('ignore', 'ignore');
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) =>
    parseJson(request, body.toString(), done),
  );
}

/** A connection that is busy when shutdown begins would otherwise delay it until keep-alive ends. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Returns a server that is not listening yet. Closing it also closes `store`. */
export function createServer(
  store: SyncStore,
  { rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE, ...fastifyOptions }: ServerOptions = {},
): FastifyInstance {
  const server = Fastify({
    ...fastifyOptions,
    // logResponse writes one line for each request, after the response.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false } },
    // The router's default limit of 100 characters is below the length of a valid media id.
    routerOptions: { maxParamLength: 1024 },
  });
  // Otherwise a DELETE from a client that always sends a JSON content type fails to parse.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  addJsonParser(server);
  server.setErrorHandler(handleError);
  server.addHook('onResponse', logResponse);
  server.addHook('onClose', () => store.close());
  disableKeepAliveOnClose(server);

  server.get('/health', { logLevel: 'warn' }, async (_request, reply) => {
    const isAvailable = await store.isAvailable();
    return reply.code(isAvailable ? 200 : 503).send({ status: isAvailable ? 'ok' : 'unavailable' });
  });

  server.register(async (accountScope) => {
    accountScope.decorateRequest('tokenHash', '');
    accountScope.addHook('onRequest', authenticateRequest);
    accountScope.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    await accountScope.register(rateLimit, {
      max: rateLimitPerMinute,
      timeWindow: '1 minute',
      keyGenerator: (request) => request.tokenHash,
      errorResponseBuilder: (_request, { after }) =>
        new HttpError(429, 'RATE_LIMITED', `Rate limit exceeded, retry in ${after}`),
    });
    accountScope.register(registerSyncRoutes, { store });
    accountScope.register(registerMediaRoutes, { store });
  });
  return server;
}
