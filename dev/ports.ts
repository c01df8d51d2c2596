export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_BASE_PORT = 8081;

export interface Ports {
  preview: number;
  deviceServices: number;
  sync: number;
}

/** The page derives the other ports from its own, so one bundle works on every base port. */
export function getPorts(previewPort: number): Ports {
  return { preview: previewPort, deviceServices: previewPort + 1, sync: previewPort + 2 };
}

export function getDevelopmentPorts(): Ports {
  return getPorts(Number(process.env.MENSIO_BASE_PORT || DEFAULT_BASE_PORT));
}

/** The static preview takes the next three ports, so it can run beside `npm run dev`. */
export function getStaticPreviewPorts(): Ports {
  return getPorts(getDevelopmentPorts().sync + 1);
}

export function toLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
