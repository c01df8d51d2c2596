import axios from 'axios';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { startDevelopmentSyncServer } from '../../../dev/sync/startDevelopmentSyncServer';

// The iOS and Android presets resolve the phone build of axios, which has no transport under Jest.
axios.defaults.adapter = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');

type Interceptor = (request: FastifyRequest, reply: FastifyReply) => unknown;

export type TestSyncServer = Awaited<ReturnType<typeof startTestSyncServer>>;

/** Starts a server on a free loopback port that lists its requests and lets a test intercept them. */
export async function startTestSyncServer(databaseUrl?: string) {
  const requests: FastifyRequest[] = [];
  const interceptors: { beforeHandler?: Interceptor; beforeResponse?: Interceptor } = {};

  function configureServer(fastify: FastifyInstance) {
    fastify.addHook('preHandler', async (request, reply) => {
      requests.push(request);
      await interceptors.beforeHandler?.(request, reply);
    });
    fastify.addHook('onSend', async (request, reply) => {
      await interceptors.beforeResponse?.(request, reply);
    });
  }

  const options = { host: '127.0.0.1', port: 0, databaseUrl, configureServer };
  return {
    ...(await startDevelopmentSyncServer(options)),
    requests,
    interceptors,
    listRequests: (method: string) => requests.filter((request) => request.method === method),
  };
}

/** The client sees a network error. */
export function dropConnection(request: FastifyRequest, reply: FastifyReply) {
  reply.hijack();
  request.socket.destroy();
}
