import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import isMatch from 'lodash/isMatch';
import {pasteTopicList} from '../support/planningActions';
import {
  createBlock,
  createContentSet,
  createReadyTopic,
  createUsedTopic,
} from '../support/records';
import {renderApp} from '../support/renderApp';
import {
  getMarchDate,
  setPlatform,
  setUpScreenTests,
} from '../support/systemEvents';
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

function findNativeViews(expectedProps: Record<string, unknown>) {
  return screen.root.findAll(
    ({type, props}) =>
      typeof type === 'string' && isMatch(props, expectedProps),
  );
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

test.each([
  ['ios', {accessibilityRole: 'tabbar'}],
  ['android', {role: 'tablist'}],
] as const)(
  'the tabs have a native parent whose role %s supports',
  async (platform, roleProps) => {
    setPlatform(platform);

    await renderApp();

    const [tabList] = findNativeViews({collapsable: false, ...roleProps});
    expect(within(tabList).getAllByRole('tab')).toHaveLength(4);
  },
);

test('a field error is a native live region', async () => {
  await renderApp();
  await pressButton('Add topic');

  await pressButton('Save');

  expect(screen.getByText(/at least/i)).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

describe('view flattening', () => {
  test('keeps the text of a notice inside its live region', async () => {
    await renderApp({data: {profile: null}});

    await pressTab('Topic bank');
    await pressButton('Generate topics');

    expect(
      findNativeViews({'aria-live': 'polite', collapsable: false}),
    ).toHaveLength(1);
  });

  test('spares the view that a dialog hides', async () => {
    await renderApp();
    await pressTab('Settings');

    await pressButton('Delete all data');

    const [hiddenView] = findNativeViews({'aria-hidden': true});
    expect(hiddenView.props.collapsable).toBe(false);
  });
});
