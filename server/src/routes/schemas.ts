import { MAX_PAGE_RECORD_COUNT } from '../../../src/api/syncProtocol';

const ID_SCHEMA = { type: 'string', pattern: '^[A-Za-z0-9_-]{1,128}$' };
const TIME_SCHEMA = { type: 'string', format: 'date-time' };
const BASE64_SCHEMA = { type: 'string', format: 'base64' };

export const SCHEMA_FORMATS = {
  // A round trip is stricter and several times faster than a regular expression.
  base64: (text: string) => Buffer.from(text, 'base64').toString('base64') === text,
};

export const PUSH_SCHEMA = {
  body: {
    type: 'object',
    required: ['records'],
    properties: {
      records: {
        type: 'array',
        maxItems: MAX_PAGE_RECORD_COUNT,
        items: {
          type: 'object',
          required: ['id', 'updatedAt', 'payload'],
          properties: { id: ID_SCHEMA, updatedAt: TIME_SCHEMA, payload: BASE64_SCHEMA },
        },
      },
    },
  },
};

export const PULL_SCHEMA = {
  querystring: { type: 'object', properties: { since: TIME_SCHEMA } },
};

export const MEDIA_SCHEMA = {
  params: { type: 'object', required: ['id'], properties: { id: ID_SCHEMA } },
};
