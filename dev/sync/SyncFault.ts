export const SYNC_FAULTS = ['none', 'delay', 'error', 'refusal'] as const;

/** `delay` holds requests until the fault changes, `error` returns 500 and `refusal` returns 401. */
export type SyncFault = (typeof SYNC_FAULTS)[number];
