import { serverUrlSchema } from './server-url';

const getMessages = (address) =>
  serverUrlSchema
    .safeParse(address)
    .error?.issues.map((issue) => issue.message);

describe('serverUrlSchema', () => {
  it.each([
    '172.31.0.5',
    'astro-pc.local',
    '100.101.102.103',
    '[fd00::1]',
    '10.0.0.2:4400',
    'localhost:4400',
    'astro-pc',
    'nas.home.arpa',
  ])('allows http for the private address %s', (host) => {
    expect(serverUrlSchema.parse(`http://${host}`)).toBe(`http://${host}`);
  });

  it.each([
    '172.32.0.5',
    '192.168.1.5.example.com',
    '100.128.0.1',
    '[2001:db8::1]',
    'local.example.com',
    'example.com.',
    '3405803777',
  ])('requires https for %s', (host) => {
    expect(getMessages(`http://${host}`)).toEqual([
      expect.stringContaining('Use https'),
    ]);
  });

  it.each([
    ['192.168.1.5:4400', 'http://192.168.1.5:4400'],
    ['Astro-PC.LOCAL:4400/', 'http://astro-pc.local:4400'],
    ['astro.example.org', 'https://astro.example.org'],
    ['astro.example.org:80', 'https://astro.example.org:80'],
    ['  HTTPS://Astro.Example.org/  ', 'https://astro.example.org'],
    ['https://example.org/Culmina//?tab=1#top', 'https://example.org/Culmina'],
  ])('normalizes "%s" to %s', (address, expected) => {
    expect(serverUrlSchema.parse(address)).toBe(expected);
  });

  it.each([
    'astro pc',
    'ftp://astro-pc.local',
    'https://',
    'astro-pc:99999',
    'you@example.org',
    'http://192.168.1.5@example.com',
  ])('rejects "%s" with an example', (address) => {
    expect(getMessages(address)).toEqual([
      'Enter an address such as astro-pc.local:4400',
    ]);
  });

  it('asks for an address that is missing', () => {
    expect(getMessages('  ')).toEqual(['Enter your server’s address']);
  });
});
