import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {renderTab} from '../support/planningActions';
import {getButton, queryButton} from '../support/queries';
import {createSettings} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {changeAppState, setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  getInput,
  pressButton,
  pressTab,
} from '../support/userActions';

const KEY_LABEL = 'Gemini API key';

setUpScreenTests();

function renderWithKey(services = createFakeServices()) {
  services.apiKeyStorage.apiKey = 'stored-key';
  const settings = createSettings({apiKeySet: true});
  return renderTab('Settings', {services, data: {settings}});
}

async function blurKeyField() {
  fireEvent(getInput(KEY_LABEL), 'blur');
  await advanceTime();
}

async function removeKey() {
  await pressButton('Remove key');
  await pressButton('Remove key');
}

test('masks the typed key', async () => {
  await renderTab('Settings');

  expect(getInput(KEY_LABEL)).toHaveProp('secureTextEntry', true);
});

test.each([
  ['leaving the field', blurKeyField],
  ['leaving the screen', () => pressTab('Home')],
  ['leaving the app', () => changeAppState('background')],
])('%s stores the trimmed key in the keychain only', async (_name, leave) => {
  const {apiKeyStorage, storage} = await renderTab('Settings');
  await enterText(KEY_LABEL, '  typed-key\n');

  await leave();

  expect(apiKeyStorage.apiKey).toBe('typed-key');
  expect([...storage.values.values()].join()).not.toContain('typed-key');
});

test('refuses a key that cannot be sent in a header', async () => {
  const {apiKeyStorage} = await renderTab('Settings');

  await enterText(KEY_LABEL, '제미나이 키');
  await blurKeyField();

  expect(screen.getByText(/A key has only Latin letters/)).toBeOnTheScreen();
  expect(getButton('Test')).toBeDisabled();
  expect(apiKeyStorage.apiKey).toBeNull();
});

test('Test tries the typed key, not the one it replaces', async () => {
  const {aiClient} = await renderWithKey();
  await enterText(KEY_LABEL, 'typed-key');

  await pressButton('Test');

  expect(aiClient.apiKeys).toEqual(['typed-key']);
  expect(screen.getByText('Key works')).toBeOnTheScreen();
});

test.each([
  ['keyRejected', 'Key rejected'],
  ['quotaReached', 'Quota reached'],
  ['noConnection', 'No connection'],
] as const)('Test shows %s as "%s"', async (kind, expected) => {
  const {aiClient} = await renderWithKey();
  aiClient.failWith(kind);

  await pressButton('Test');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('drops the test result of a key that was replaced meanwhile', async () => {
  const {aiClient} = await renderWithKey();
  aiClient.deferResponses();
  await pressButton('Test');
  await enterText(KEY_LABEL, 'untested-key');
  await blurKeyField();

  aiClient.resolvePending('OK');
  await advanceTime();

  expect(screen.getByText('Key saved')).toBeOnTheScreen();
});

test('removes the key after confirmation', async () => {
  const {apiKeyStorage} = await renderWithKey();

  await removeKey();

  expect(apiKeyStorage.apiKey).toBeNull();
  expect(getButton('Test')).toBeDisabled();
});

test('opens the page that issues keys', async () => {
  const {systemLinks} = await renderTab('Settings');

  await pressButton('How to get a key');
  await pressButton('Open AI Studio');

  expect(systemLinks.openedUrls).toEqual([
    'https://aistudio.google.com/apikey',
  ]);
});

describe('keychain failures', () => {
  test('a failed write is reported and keeps the typed key', async () => {
    const {apiKeyStorage, aiClient} = await renderTab('Settings');
    apiKeyStorage.failOn('setApiKey');
    await enterText(KEY_LABEL, 'typed-key');

    await pressButton('Test');

    expect(screen.getByText(/Couldn’t save the key/)).toBeOnTheScreen();
    expect(getInput(KEY_LABEL)).toHaveDisplayValue('typed-key');
    expect(aiClient.prompts).toEqual([]);
  });

  test('a failed removal is reported and can be repeated', async () => {
    const {apiKeyStorage} = await renderWithKey();
    apiKeyStorage.failOn('removeApiKey');

    await removeKey();

    expect(screen.getByText(/Couldn’t remove the key/)).toBeOnTheScreen();
    expect(getButton('Remove key')).toBeEnabled();
  });

  test('a failed read asks for the key again', async () => {
    const services = createFakeServices();
    services.apiKeyStorage.failOn('getApiKey');

    await renderWithKey(services);

    expect(screen.getByText('Enter your key again')).toBeOnTheScreen();
    expect(queryButton('Remove key')).toBeNull();
  });
});
