import { describe, expect, it } from 'vitest';

import { parseNinaUrl, parseServerUrl } from './addresses.ts';

describe('parseServerUrl', () => {
  it('cleans up capitals, spaces and a trailing slash', () => {
    expect(parseServerUrl(' HTTPS://Astro.Example.com/culmina/ ')).toBe(
      'https://astro.example.com/culmina',
    );
  });

  it.each(['astro.example.com', 'astro-pc:4400', ''])(
    'asks for a scheme in "%s"',
    (address) => {
      expect(() => parseServerUrl(address)).toThrow('must start with https://');
    },
  );
});

describe('parseNinaUrl', () => {
  it.each(['localhost:1889', 'http://localhost:1889/v2/api'])(
    'accepts %s',
    (address) => {
      expect(parseNinaUrl(address)).toBe('http://localhost:1889');
    },
  );

  it('rejects a socket address', () => {
    expect(() => parseNinaUrl('ws://localhost:1888/v2/socket')).toThrow(
      'must look like',
    );
  });
});
