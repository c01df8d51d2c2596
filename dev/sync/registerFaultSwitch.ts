import type { FastifyInstance } from 'fastify';
import { HttpError } from '../../server/src/errors';
import { SYNC_FAULTS, type SyncFault } from './SyncFault';

const AFFECTED_PATH = /^\/(sync|media)\b/;
const FAULT_SCHEMA = {
  body: { type: 'object', required: ['fault'], properties: { fault: { enum: SYNC_FAULTS } } },
};

/** Adds `PUT /dev/fault`, and returns a function that sets the fault without a request. */
export function registerFaultSwitch(server: FastifyInstance): (fault: SyncFault) => void {
  let currentFault: SyncFault = 'none';
  const resumeCallbacks: (() => void)[] = [];

  function setFault(fault: SyncFault): void {
    currentFault = fault;
    resumeCallbacks.splice(0).forEach((resumeRequest) => resumeRequest());
  }

  server.addHook('onRequest', async (request) => {
    if (!AFFECTED_PATH.test(request.url)) {
      return;
    }
    while (currentFault === 'delay') {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    }
    if (currentFault === 'error') {
      throw new HttpError(500, 'SIMULATED_ERROR', 'The fault switch is set to "error"');
    }
    if (currentFault === 'refusal') {
      throw new HttpError(401, 'SIMULATED_REFUSAL', 'The fault switch is set to "refusal"');
    }
  });

  server.put<{ Body: { fault: SyncFault } }>(
    '/dev/fault',
    { schema: FAULT_SCHEMA },
    async (request, reply) => {
      setFault(request.body.fault);
      return reply.code(204).send();
    },
  );
  return setFault;
}
