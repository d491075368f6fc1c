import {
  CITATION_CASES,
  LITERAL_LINES,
} from '../../../test/fixtures/markdownSamples';
import {removeCitations} from './citations';

test.each(CITATION_CASES)('removes the citation in %j', (line, expected) => {
  expect(removeCitations(line)).toBe(expected);
});

test('empties a numbered source definition', () => {
  expect(removeCitations('[1]: https://example.com "Bread Guide"')).toBe('');
});

test.each(LITERAL_LINES)('keeps %j', line => {
  expect(removeCitations(line)).toBe(line);
});
