import { getPorts, toLoopbackUrl, type Ports } from '../../ports';

export function getServiceUrl(service: keyof Ports): string {
  return toLoopbackUrl(getPorts(Number(location.port))[service]);
}
