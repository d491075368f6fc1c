import fc from 'fast-check';
import {countUtf8Bytes} from './countUtf8Bytes';

test('agrees with a UTF-8 encoder', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(countUtf8Bytes(text)).toBe(Buffer.byteLength(text));
    }),
    {seed: 1},
  );
});
