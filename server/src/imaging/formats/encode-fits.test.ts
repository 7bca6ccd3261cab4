import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readFrameBytes } from '../../../test/frame-bytes.ts';
import { encodeFits } from './encode-fits.ts';

function encodePixel(keywords) {
  return encodeFits({
    width: 1,
    height: 1,
    planes: [new Uint16Array(1)],
    keywords,
  });
}

describe('encodeFits', () => {
  it.each([
    ["Barnard's Loop", "Barnard's Loop"],
    ['C/2025 A6', 'C/2025 A6'],
    ['Möwe\nη Car', 'Mowe ? Car'],
    [`${'x'.repeat(67)}'s`, 'x'.repeat(67)],
  ])('stores the text %j as %j', async (text, expected) => {
    const { header } = await readFrameBytes(encodePixel({ OBJECT: text }));

    expect(header.targetName).toBe(expected);
  });

  it('keeps any text within one well-formed card', () => {
    const texts = fc.string({
      unit: fc.oneof(
        fc.constant("'"),
        fc.string({ unit: 'binary', maxLength: 2 }),
      ),
      maxLength: 90,
      size: 'max',
    });

    fc.assert(
      fc.property(texts, (text) => {
        const [objectCard, endCard] = encodePixel({ OBJECT: text })
          .toString('latin1')
          .match(/.{80}/gs)
          .slice(7);

        expect(objectCard).toMatch(/^OBJECT {2}= '([ -&(-~]|'')*' *$/);
        expect(endCard.trim()).toBe('END');
      }),
      { seed: 1 },
    );
  });

  it('omits unknown values', () => {
    expect(encodePixel({ FILTER: null, GAIN: NaN }).toString()).not.toMatch(
      /FILTER|GAIN/,
    );
  });

  it('rejects planes of the wrong length', () => {
    expect(() =>
      encodeFits({ width: 2, height: 2, planes: [new Uint16Array(3)] }),
    ).toThrow('2 × 2');
  });
});
