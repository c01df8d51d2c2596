import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { InvalidTokenError } from './errors';

const BEARER_TOKEN = /^Bearer ([0-9a-f]{64})$/i;

declare module 'fastify' {
  interface FastifyRequest {
    /** The hexadecimal SHA-256 of the bearer token, which identifies the account. */
    tokenHash: string;
  }
}

export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const token = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new InvalidTokenError();
  }
  request.tokenHash = createHash('sha256').update(token.toLowerCase()).digest('hex');
}
