const SCHEME = /^[a-z]+:\//i;
const SCHEME_WITHOUT_COLON = /^(https?)\/\//i;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const LOCAL_ADDRESS = /^(localhost|[\w-]+\.local|[\d.]+|\[[\da-f:]+\])([:/]|$)/i;
const HOSTNAME = /^([\p{L}\d_-]+(\.[\p{L}\d_-]+)*|\[[\da-f:]+\])$/u;

/** The text for each code is `sync.serverUrlErrors.<errorCode>`. */
type ServerUrlResult =
  { serverUrl: string } | { errorCode: 'required' | 'invalid' | 'httpsRequired' };

function parseHttpUrl(address: string): URL | null {
  try {
    const url = new URL(address);
    const hasCredentials = url.username !== '' || url.password !== '';
    const isHttp = ['http:', 'https:'].includes(url.protocol);
    return isHttp && !hasCredentials && HOSTNAME.test(url.hostname) ? url : null;
  } catch {
    return null;
  }
}

/** Returns the address with a scheme and without a trailing slash, query or fragment. */
export function parseServerUrl(
  text: string,
  { isDevelopmentBuild }: { isDevelopmentBuild: boolean },
): ServerUrlResult {
  const address = text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    // Phone keyboards insert a space after punctuation, and a full stop after two spaces.
    .replace(/([.:/])\s+/g, '$1')
    .replace(/\.$/, '')
    .replace(SCHEME_WITHOUT_COLON, '$1://');
  if (address === '') {
    return { errorCode: 'required' };
  }
  const defaultScheme = isDevelopmentBuild && LOCAL_ADDRESS.test(address) ? 'http' : 'https';
  const url = parseHttpUrl(SCHEME.test(address) ? address : `${defaultScheme}://${address}`);
  if (!url || /\s/.test(address)) {
    return { errorCode: 'invalid' };
  }
  if (url.protocol === 'http:' && !isDevelopmentBuild) {
    return { errorCode: 'httpsRequired' };
  }
  const basePath = url.pathname.replace(/(\/health)?\/*$/, '');
  return { serverUrl: url.origin.toLowerCase() + basePath };
}
