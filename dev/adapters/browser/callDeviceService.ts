import { getServiceUrl } from './getServiceUrl';

/** Posts `body`, with the blob's type as its content type. */
export async function callDeviceService(path: string, body: Blob): Promise<Response> {
  const response = await fetch(getServiceUrl('deviceServices') + path, { method: 'POST', body });
  if (!response.ok) {
    throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}
