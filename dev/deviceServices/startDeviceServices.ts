import { Buffer } from 'node:buffer';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { PageSize } from '../../src/infrastructure/device/pdfRenderer/PdfRenderer';
import { LOOPBACK_HOST, toLoopbackUrl, type Ports } from '../ports';
import { createImageTextReader } from './createImageTextReader';
import { readPdfText } from './readPdfText';
import { renderPdf } from './renderPdf';

const MAX_BODY_BYTE_COUNT = 64_000_000;

/** Serves, on loopback, the work that a phone does natively and a page cannot do. */
export async function startDeviceServices(ports: Ports): Promise<FastifyInstance> {
  const imageTextReader = createImageTextReader();
  const server = Fastify({ bodyLimit: MAX_BODY_BYTE_COUNT, forceCloseConnections: true });
  server.register(cors, {
    origin: [toLoopbackUrl(ports.preview), `http://localhost:${ports.preview}`],
  });
  // Any site can post text/plain without a CORS preflight.
  server.removeContentTypeParser('text/plain');
  server.addContentTypeParser(
    ['application/octet-stream', 'image/jpeg'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  server.addHook('onClose', imageTextReader.close);

  // tesseract.js would treat a string body as a path or a URL.
  server.post<{ Body: Buffer }>('/image-text', ({ body }) =>
    imageTextReader.readText(Buffer.from(body)),
  );
  server.post<{ Body: Buffer }>('/pdf-text', ({ body }) => readPdfText(body));
  server.post<{ Body: { html: string; pageSize: PageSize } }>('/pdf', ({ body }) =>
    renderPdf(body.html, body.pageSize),
  );

  await server.listen({ port: ports.deviceServices, host: LOOPBACK_HOST });
  return server;
}
