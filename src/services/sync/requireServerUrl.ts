import { parseServerUrl } from '../../domain/sync/parseServerUrl';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';

/** Returns the normalised address, or throws the message for an invalid one. */
export function requireServerUrl({ adapters }: ServiceContext, text: string): string {
  const result = parseServerUrl(text, adapters.buildConfiguration);
  if ('errorCode' in result) {
    throw new LocalizedError(`sync.serverUrlErrors.${result.errorCode}`);
  }
  return result.serverUrl;
}
