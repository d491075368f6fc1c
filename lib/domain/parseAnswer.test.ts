import fc from 'fast-check';
import answerCases from '../../test/fixtures/cases/answers.json';
import {
  emphasisArbitrary,
  pasteEffectArbitrary,
  plainLineArbitrary,
  PROPERTY_PARAMETERS,
  syntaxNoiseArbitrary,
} from '../../test/fixtures/markdownArbitraries';
import {hasEndMarker, parseAnswer} from './parseAnswer';

describe('parseAnswer', () => {
  test.each(answerCases)('$name', ({input, expected}) => {
    expect(parseAnswer(input)).toEqual(expected);
  });

  test.each(['[THREAD]\nHello\n[/THREAD]', '[THREAD] Hello [/THREAD]'])(
    'drops the text after the closing tag in %j',
    answer => {
      expect(parseAnswer(`${answer}\nAnything else?`).threadText).toBe('Hello');
    },
  );

  test('ends at an [END] that follows the last sentence', () => {
    const answer = '[THREAD]\nHello **[END]**\nAnything else?';

    expect(parseAnswer(answer).threadText).toBe('Hello');
  });

  test('keeps the sections after a sentence that ends in [END]', () => {
    const answer = 'I will finish with [END]\n[THREAD]\nHello';

    expect(parseAnswer(answer).threadText).toBe('Hello');
  });

  test('reads a link named like a marker as a link', () => {
    const answer = '[THREAD]\n[블로그](https://example.com)';

    expect(parseAnswer(answer).threadText).toBe('블로그 (https://example.com)');
  });

  test('splits an answer that has headings without brackets', () => {
    const answer = '## 블로그\n글\n\n1장: 제목\n본문\n\n**스레드:**\n짧은 글';

    expect(parseAnswer(answer)).toEqual({
      blogText: '글',
      threadText: '짧은 글',
      cards: [{title: '제목', body: '본문'}, null, null, null, null, null],
    });
  });

  test('keeps a line that names a section when the answer has brackets', () => {
    expect(parseAnswer('[BLOG]\nYou need:\nThread\nA needle').blogText).toBe(
      'You need:\nThread\nA needle',
    );
  });

  test('combines bare card markers with bracket blog and thread markers', () => {
    const answer = '[BLOG]\nPost\n**Card 1:** Title\nBody\n[THREAD]\nShort';

    expect(parseAnswer(answer)).toEqual({
      blogText: 'Post',
      threadText: 'Short',
      cards: [{title: 'Title', body: 'Body'}, null, null, null, null, null],
    });
  });

  test('keeps an earlier card when its repeat has only labels', () => {
    const answer = '[CARD1]\nTitle\n[CARD1]\n제목:\n본문:';

    expect(parseAnswer(answer).cards[0]).toEqual({title: 'Title', body: ''});
  });
});

describe('hasEndMarker', () => {
  test.each(['[END]', '### **\\[end\\]**', '【끝】', 'Bye [END]'])(
    'is true for an answer that ends in %j',
    ending => {
      expect(hasEndMarker(`[THREAD]\nHello\n${ending}`)).toBe(true);
    },
  );

  test.each(['The end', '[EN', '[/THREAD]'])(
    'is false for an answer that ends in %j',
    ending => {
      expect(hasEndMarker(`[THREAD]\nHello\n${ending}`)).toBe(false);
    },
  );
});

describe('properties', () => {
  const SECTION_NAMES = [
    ['BLOG', 'blog', '블로그'],
    ...[1, 2, 3, 4, 5, 6].map(cardNumber =>
      ['CARD', 'Card ', '카드'].map(name => name + cardNumber),
    ),
    ['THREAD', ' Thread ', '스레드'],
  ];

  function createSectionArbitrary(names: string[]) {
    return fc
      .record({
        name: fc.constantFrom(...names),
        brackets: fc.constantFrom(
          '[$]',
          '\\[$\\]',
          '【$】',
          '［$］',
          '[**$**]',
        ),
        wrapper: fc.constantFrom('$', '### $', '## __$__', '📌 $', '- $'),
        separator: fc.constantFrom(
          '\n',
          '\n\n',
          ' ',
          ': ',
          ':\n',
          ' - ',
          '.\n',
        ),
        ending: fc.constantFrom('', '\n', '\n\n---\n', `\n[/${names[0]}]`),
        lines: fc.array(plainLineArbitrary, {minLength: 1, maxLength: 3}),
        addEmphasis: emphasisArbitrary,
      })
      .map(({name, brackets, wrapper, separator, ending, ...section}) => ({
        lines: section.lines,
        decoratedText:
          wrapper.replace('$', brackets.replace('$', name)) +
          separator +
          section.lines.map(section.addEmphasis).join('\n') +
          ending,
      }));
  }

  test('a decorated answer gives the text of the clean answer', () => {
    const property = fc.property(
      fc.tuple(...SECTION_NAMES.map(createSectionArbitrary)),
      pasteEffectArbitrary,
      (sections, applyPasteEffects) => {
        const answer = [
          '네, 작성해 드릴게요!',
          ...sections.map(section => section.decoratedText),
          '**[END]**\nAnything else?',
        ].join('\n');

        expect(parseAnswer(applyPasteEffects(answer))).toEqual({
          blogText: sections[0].lines.join('\n'),
          threadText: sections[7].lines.join('\n'),
          cards: sections.slice(1, 7).map(({lines: [title, ...bodyLines]}) => ({
            title,
            body: bodyLines.join('\n'),
          })),
        });
      },
    );

    fc.assert(property, PROPERTY_PARAMETERS);
  });

  test('any text gives six cards and trimmed, non-empty NFC sections', () => {
    const property = fc.property(syntaxNoiseArbitrary, text => {
      const {blogText, cards} = parseAnswer(`[BLOG]\n${text}`);

      expect(cards).toHaveLength(6);
      expect(cards).not.toContainEqual({title: '', body: ''});
      expect(blogText).toBe(blogText?.normalize('NFC').trim() || null);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
