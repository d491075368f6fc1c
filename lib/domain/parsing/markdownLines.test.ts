import {LITERAL_LINES} from '../../../test/fixtures/markdownSamples';
import {joinLines, parseMarkdownLines} from './markdownLines';

function convertMarkdown(markdown: string) {
  return joinLines(parseMarkdownLines(markdown).map(line => line.text));
}

test.each([
  ['## Hours ##', 'Hours'],
  ['###**Hours**', 'Hours'],
  ['> > Quoted', 'Quoted'],
  ['> 1. First', '1. First'],
  ['> - **Towel**', '• Towel'],
  ['+ Towel', '• Towel'],
  ['- [ ] Towel', '• Towel'],
  ['\t•\tTowel', '• Towel'],
  ['\t1.\tTowel', '1. Towel'],
  ['One\\\nTwo', 'One\nTwo'],
])('converts %j to %j', (markdown, expected) => {
  expect(convertMarkdown(markdown)).toBe(expected);
});

test.each(['---', '* * *', '___', '=====', '━━━━', '⸻'])(
  'drops the rule %j',
  rule => {
    expect(convertMarkdown(`One\n\n${rule}\n\nTwo`)).toBe('One\n\nTwo');
  },
);

test.each([
  ['```text id="a1"', '```'],
  ['~~~', '~~~'],
  [':::writing{variant="standard"}', ':::'],
])('drops the fence %j and keeps its content', (opening, closing) => {
  expect(convertMarkdown(`${opening}\nOne\n${closing}`)).toBe('One');
});

test('converts a table to one line per row', () => {
  const table = '| Size | Price |\n|:--|--:|\n| **Small** | 3,000 |';

  expect(convertMarkdown(table)).toBe('Size | Price\nSmall | 3,000');
});

test.each(LITERAL_LINES)('keeps %j', line => {
  expect(convertMarkdown(line)).toBe(line);
});
