import { MAX_PAGE_RECORD_COUNT } from '../../../src/api/syncProtocol';

const ID_SCHEMA = { type: 'string', pattern: '^[A-Za-z0-9_-]{1,128}$' };
// parseTime checks the values. The `date-time` format would repeat that work.
const TIME_SCHEMA = {
  type: 'string',
  pattern: String.raw`^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$`,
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
          properties: { id: ID_SCHEMA, updatedAt: TIME_SCHEMA, payload: { type: 'string' } },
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
