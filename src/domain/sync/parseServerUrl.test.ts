import { parseServerUrl } from './parseServerUrl';

describe('on a release build', () => {
  const build = { isDevelopmentBuild: false };

  it.each([
    'https://sync.example.com',
    'sync.example.com',
    ' Sync.Example.com\n',
    'HTTPS://sync.example.com/',
    'https://sync.example.com:443//',
    'https:/sync.example.com',
    'https//sync.example.com',
    'https: //sync. example. com. ',
    '\u200bhttps://sync.example.com',
    'https://sync.example.com/health',
    'https://sync.example.com/?utm_source=mail#top',
  ])('reads %j as https://sync.example.com', (text) => {
    expect(parseServerUrl(text, build)).toEqual({ serverUrl: 'https://sync.example.com' });
  });

  it.each([
    ['example.com:8443', 'https://example.com:8443'],
    ['example.com/Mensio/', 'https://example.com/Mensio'],
    ['192.168.1.20:3000', 'https://192.168.1.20:3000'],
  ])('keeps the port and path of "%s"', (text, serverUrl) => {
    expect(parseServerUrl(text, build)).toEqual({ serverUrl });
  });

  it.each([
    [' ', 'required'],
    ['http://sync.example.com', 'httpsRequired'],
    ['http://localhost:3000', 'httpsRequired'],
    ['ftp://sync.example.com', 'invalid'],
    ['https://', 'invalid'],
    ['my server', 'invalid'],
    ['sync,example.com', 'invalid'],
    ['sync..example.com', 'invalid'],
    ['zoe@example.com', 'invalid'],
    ['example.com:port', 'invalid'],
  ])('rejects "%s" as %s', (text, errorCode) => {
    expect(parseServerUrl(text, build)).toEqual({ errorCode });
  });
});

describe('on a development build', () => {
  it.each([
    ['http://sync.example.com', 'http://sync.example.com'],
    ['localhost:3000', 'http://localhost:3000'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
    ['[::1]:3000', 'http://[::1]:3000'],
    ['sync.example.com', 'https://sync.example.com'],
  ])('reads "%s" as %s', (text, serverUrl) => {
    expect(parseServerUrl(text, { isDevelopmentBuild: true })).toEqual({ serverUrl });
  });
});
