import {
  INLINE_MARKDOWN_CASES,
  LITERAL_LINES,
} from '../../../test/fixtures/markdownSamples';
import {convertInlineMarkdown} from './inlineMarkdown';

test.each(INLINE_MARKDOWN_CASES)('converts %j to %j', (line, expected) => {
  expect(convertInlineMarkdown(line)).toBe(expected);
});

test.each(LITERAL_LINES)('keeps %j', line => {
  expect(convertInlineMarkdown(line)).toBe(line);
});
