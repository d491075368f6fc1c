import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import type {CardContent} from '../lib/domain/cards/cardLayout';
import {CARD_THEMES} from '../styles/cardThemes';
import {CardView} from './CardView';

const CONTENT: CardContent = {
  variant: 'cover',
  title: '원두, 냉장고에 넣으면 안 되는 이유',
  body: '집에서도 향을 오래 지키는 보관법 네 가지',
  endingBlockText: '',
  businessName: '모퉁이 로스터스',
  pageNumber: 1,
  pageCount: 6,
};

function getTexts() {
  return screen.getAllByText(/./, {includeHiddenElements: true});
}

test.each([64, 170, 1080])('draws the same explicit lines at %d dp', size => {
  render(<CardView content={CONTENT} themeIndex={0} size={size} />);

  expect(getTexts().map(text => text.props.children)).toEqual([
    '원두, 냉장고에',
    '넣으면 안 되는 이유',
    CONTENT.body,
    CONTENT.businessName,
    '1 / 6',
  ]);
});

test('ignores the system font scale', () => {
  render(<CardView content={CONTENT} themeIndex={0} size={170} />);

  getTexts().forEach(text =>
    expect(text).toHaveProp('allowFontScaling', false),
  );
});

test('lays out a thumbnail with readable font sizes before scaling it', () => {
  render(<CardView content={CONTENT} themeIndex={0} size={64} />);

  const fontSizes = getTexts().map(
    text => StyleSheet.flatten(text.props.style).fontSize,
  );
  expect(Math.min(...fontSizes)).toBeGreaterThan(10);
});

test('is hidden from screen readers', () => {
  render(<CardView content={CONTENT} themeIndex={0} size={170} />);

  expect(screen.queryByText(CONTENT.body)).toBeNull();
});

test('uses the inner colors of the theme on an inner card', () => {
  render(
    <CardView
      content={{...CONTENT, variant: 'inner'}}
      themeIndex={2}
      size={170}
    />,
  );

  expect(screen.getByText('01', {includeHiddenElements: true})).toHaveStyle({
    color: CARD_THEMES[2].inner.accent,
  });
});
