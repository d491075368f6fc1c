import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {PROFILE} from '../support/records';
import {renderApp, restartApp} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressTab,
} from '../support/userActions';
import {openCreate, TOPIC} from '../support/writingActions';

const INDUSTRY = 'Industry (required)';
const INTRO = 'Introduction (required)';

setUpScreenTests();

async function openEmptyForm() {
  const services = await renderApp({data: {profile: null}});
  await pressButton('Set up my brand');
  return services;
}

async function openFormFromSettings() {
  await pressTab('Settings');
  await pressButton(/^Brand,/);
}

async function fillRequiredFields(intro = PROFILE.intro) {
  await enterText(INDUSTRY, 'Bakery');
  await enterText(INTRO, intro);
}

describe('validation', () => {
  test('requires an industry that is not blank', async () => {
    const {storage} = await openEmptyForm();
    await enterText(INDUSTRY, '   ');
    await enterText(INTRO, PROFILE.intro);

    await pressButton('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test.each([
    [19, 'Enter at least 20 characters.'],
    [1001, 'Keep it to 1,000 characters or fewer.'],
  ])('refuses an introduction of %i characters', async (length, message) => {
    await openEmptyForm();
    await fillRequiredFields('a'.repeat(length));

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getInput(INTRO)).toHaveDisplayValue('a'.repeat(length));
  });

  test.each([20, 1000])('accepts an introduction of %i emoji', async length => {
    await openEmptyForm();
    await fillRequiredFields('🥐'.repeat(length));

    await pressButton('Save');

    expect(screen.getByText('Brand saved')).toBeOnTheScreen();
  });

  test('focuses the first invalid field', async () => {
    await openEmptyForm();
    await enterText(INDUSTRY, 'Bakery');
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await pressButton('Save');

    expect(
      focusInput.mock.contexts.map(input => input.props['aria-label']),
    ).toEqual([INTRO]);
  });

  test('removes an error as soon as its field is valid', async () => {
    await openEmptyForm();
    await pressButton('Save');

    await enterText(INDUSTRY, 'Bakery');

    expect(screen.queryByText('Please fill this in.')).toBeNull();
  });
});

describe('saving', () => {
  test('shows the saved values after a restart', async () => {
    const services = await openEmptyForm();
    await fillRequiredFields();
    await pressControl('radio', 'Casual');
    await pressButton('Save');

    await restartApp(services);
    await openFormFromSettings();

    expect(getInput(INDUSTRY)).toHaveDisplayValue('Bakery');
    expect(screen.getByRole('radio', {name: 'Casual'})).toBeChecked();
  });

  test('returns to Home, also when opened from Settings', async () => {
    await renderApp();
    await openFormFromSettings();
    await enterText('Business name', 'Hill Roasters');

    await pressButton('Save');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('saves once on a double tap', async () => {
    const {storage} = await openEmptyForm();
    await fillRequiredFields();

    await pressButtonTwice('Save');

    expect(storage.writtenBatches).toHaveLength(1);
  });

  test('opens the form only once an unreadable brand has loaded', async () => {
    const services = createFakeServices();
    services.storage.isKeyUnreadable = key => key.endsWith('/profile');
    await renderApp({services});
    await openFormFromSettings();
    expect(screen.queryByLabelText(INDUSTRY)).toBeNull();

    services.storage.clearFailures();
    await pressButton('Retry');

    expect(getInput(INDUSTRY)).toHaveDisplayValue(PROFILE.industry);
  });
});

describe('without a brand', () => {
  test('Create redirects to Brand Setup and says why', async () => {
    await openCreate({profile: null});

    expect(screen.getByText(/^Set up your brand first/)).toBeOnTheScreen();
  });

  test('going back from the redirect returns to Home', async () => {
    await openCreate({profile: null});

    await pressButton('Back');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('Create opens once the brand is saved', async () => {
    await openCreate({profile: null});
    await fillRequiredFields();
    await pressButton('Save');

    await pressButton('Create content');

    expect(screen.getByRole('heading', {name: TOPIC.title})).toBeOnTheScreen();
    expect(screen.getByText(/Industry: Bakery/)).toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  test('"Keep editing" keeps the typed text', async () => {
    await openEmptyForm();
    await enterText(INDUSTRY, 'Bakery');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getInput(INDUSTRY)).toHaveDisplayValue('Bakery');
  });

  test('"Discard" leaves without saving', async () => {
    const {storage} = await openEmptyForm();
    await fillRequiredFields();
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
    expect(storage.writtenBatches).toEqual([]);
  });

  test('an unchanged form closes without a question', async () => {
    await renderApp();
    await openFormFromSettings();

    await pressButton('Back');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  test('a visit to the brand blocks keeps the typed text', async () => {
    await openEmptyForm();
    await enterText(INDUSTRY, 'Bakery');

    await pressButton(/^Brand blocks/);
    await pressButton('Back');

    expect(getInput(INDUSTRY)).toHaveDisplayValue('Bakery');
  });
});
