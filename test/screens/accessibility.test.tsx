import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import {pasteTopicList} from '../support/planningActions';
import {
  createBlock,
  createContentSet,
  createReadyTopic,
  createUsedTopic,
} from '../support/records';
import {renderApp} from '../support/renderApp';
import {getMarchDate, setUpScreenTests} from '../support/systemEvents';
import {pressButton, pressTab} from '../support/userActions';

setUpScreenTests();

/** Returns every pressable and text input that a screen reader can reach. */
function getControls() {
  return screen.root
    .findAll(
      ({type, props}) =>
        typeof type === 'string' &&
        (props.onClick !== undefined || props.onChangeText !== undefined),
    )
    .filter(element => !isHiddenFromAccessibility(element))
    .map(element => {
      const {props} = element;
      const [firstText] = within(element).queryAllByText(/\w/);
      return {
        role: props.onChangeText
          ? 'textbox'
          : props.role ?? props.accessibilityRole,
        name:
          props['aria-label'] ??
          props.accessibilityLabel ??
          firstText?.children.join(''),
      };
    });
}

function expectNamedControls() {
  const controls = getControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({role, name}) => !role || !name)).toEqual([]);
}

function renderWithData() {
  const topic = createReadyTopic('Latte art');
  return renderApp({
    data: {
      topics: [topic, createUsedTopic('Bean origins', getMarchDate(9))],
      contentSets: [createContentSet(topic)],
      blocks: [createBlock('Book online.')],
    },
  });
}

test.each([
  ['Home', 'Home', []],
  ['Create', 'Home', ['Create content']],
  ['Result', 'Home', ['Open draft']],
  ['Topic bank', 'Topic bank', []],
  ['the topic menu', 'Topic bank', ['More actions: Latte art']],
  ['Add topic', 'Topic bank', ['Add topic']],
  ['Generate topics', 'Topic bank', ['Generate topics']],
  ['Calendar', 'Calendar', []],
  ['Settings', 'Settings', []],
  ['Brand Setup', 'Settings', [/^Brand, /]],
  ['Brand blocks', 'Settings', [/^Brand blocks/]],
  ['Backup', 'Settings', [/^Back up and restore/]],
  ['About', 'Settings', ['About']],
])(
  'every control of %s has a role and a name',
  async (_screenName, tabName, buttonNames) => {
    await renderWithData();

    await pressTab(tabName);
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expectNamedControls();
  },
);

test('every control of first run has a role and a name', async () => {
  await renderApp({data: null});

  expectNamedControls();
});

test('every control of the checklist has a role and a name', async () => {
  await renderApp();
  await pressButton('Generate topics');

  await pasteTopicList(['Latte art', 'Latte art tips']);

  expectNamedControls();
});

test('a dialog hides the screen behind it', async () => {
  await renderWithData();
  await pressTab('Settings');

  await pressButton('Delete all data');

  expect(getControls().map(({name}) => name)).toEqual([
    'Close dialog',
    'Cancel',
    'Delete all',
  ]);
});
