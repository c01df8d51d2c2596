import type { FastifyInstance } from 'fastify';
import { MEDIA_CONTENT_TYPE } from '../../../src/api/syncProtocol';
import type { SyncStore } from '../SyncStore';
import { HttpError, InvalidRequestError } from '../errors';
import { MEDIA_SCHEMA } from './schemas';

const MEDIA_PATH = '/media/:id';

interface MediaRoute {
  Params: { id: string };
}

export async function registerMediaRoutes(
  server: FastifyInstance,
  { store }: { store: SyncStore },
): Promise<void> {
  server.addContentTypeParser(MEDIA_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.put<MediaRoute>(MEDIA_PATH, { schema: MEDIA_SCHEMA }, async (request, reply) => {
    if (!Buffer.isBuffer(request.body)) {
      throw new InvalidRequestError(`Content-Type must be ${MEDIA_CONTENT_TYPE}`);
    }
    await store.saveMedia(request.tokenHash, request.params.id, request.body);
    return reply.code(204).send();
  });

  // Precedes the GET route, for which Fastify would otherwise add a HEAD that reads the content.
  server.head<MediaRoute>(MEDIA_PATH, { schema: MEDIA_SCHEMA }, async (request, reply) => {
    const hasMedia = await store.hasMedia(request.tokenHash, request.params.id);
    return reply.code(hasMedia ? 200 : 404).send();
  });

  server.get<MediaRoute>(MEDIA_PATH, { schema: MEDIA_SCHEMA }, async (request, reply) => {
    const content = await store.findMedia(request.tokenHash, request.params.id);
    if (!content) {
      throw new HttpError(404, 'MEDIA_NOT_FOUND', `No media has the id "${request.params.id}"`);
    }
    return reply.type(MEDIA_CONTENT_TYPE).send(content);
  });

  server.delete<MediaRoute>(MEDIA_PATH, { schema: MEDIA_SCHEMA }, async (request, reply) => {
    await store.deleteMedia(request.tokenHash, request.params.id);
    return reply.code(204).send();
  });
}
