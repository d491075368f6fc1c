import {screen} from '@testing-library/react-native';
import licenses from '../../assets/licenses.json';
import {version} from '../../package.json';
import {createFakeServices} from '../fakes/createFakeServices';
import {deleteAllData, renderTab} from '../support/planningActions';
import {getHeading} from '../support/queries';
import {createReadyTopics, createSettings} from '../support/records';
import {readStoredData, readStoredTitles} from '../support/storedData';
import {setUpScreenTests} from '../support/systemEvents';
import {enterText, pressButton, pressControl} from '../support/userActions';

setUpScreenTests();

test('saves the card style on change', async () => {
  const services = await renderTab('Settings');

  await pressControl('radio', 'Green');

  expect(screen.getByRole('radio', {name: 'Green'})).toBeChecked();
  expect((await readStoredData(services)).settings?.cardTheme).toBe(2);
});

describe('About', () => {
  test('shows the version and the privacy text', async () => {
    await renderTab('Settings');

    await pressButton('About');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText(/There is no account/)).toBeOnTheScreen();
  });

  test('opens the text of a license', async () => {
    const [{name, license}] = licenses;
    await renderTab('Settings');
    await pressButton('About');

    await pressButton(`${name}, ${license}`);

    expect(screen.getByLabelText(name)).toHaveTextContent(/warrant/i);
  });
});

describe('Delete all data', () => {
  function renderWithData() {
    const services = createFakeServices();
    services.apiKeyStorage.apiKey = 'stored-key';
    return renderTab('Settings', {
      services,
      data: {
        topics: createReadyTopics('Latte art'),
        settings: createSettings({apiKeySet: true, reminderEnabled: true}),
      },
    });
  }

  test('Cancel deletes nothing', async () => {
    const services = await renderWithData();
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(await readStoredTitles(services)).toEqual(['Latte art']);
    expect(services.apiKeyStorage.apiKey).toBe('stored-key');
  });

  test('does not store a key that was still in its field', async () => {
    const {apiKeyStorage} = await renderWithData();
    await enterText('Gemini API key', 'typed-key');

    await deleteAllData();

    expect(apiKeyStorage.apiKey).toBeNull();
  });

  test('when storage fails, says so and runs the other steps', async () => {
    const {storage, apiKeyStorage, reminder} = await renderWithData();
    storage.shouldFailRemovals = true;

    await deleteAllData();

    expect(
      screen.getByText('Couldn’t delete: brand, topics and posts.'),
    ).toBeOnTheScreen();
    expect(apiKeyStorage.apiKey).toBeNull();
    expect(reminder.scheduledReminders).toEqual([]);
  });

  test('when the other steps fail, names them and deletes the storage', async () => {
    const services = await renderWithData();
    services.apiKeyStorage.failOn('removeApiKey');
    services.reminder.failOn('cancel');
    services.files.failOn('clearCache');

    await deleteAllData();

    expect(
      screen.getByText('Couldn’t delete: API key, reminder, exported images.'),
    ).toBeOnTheScreen();
    expect(await readStoredTitles(services)).toEqual([]);
  });

  test('Retry finishes a failed step', async () => {
    const {apiKeyStorage} = await renderWithData();
    apiKeyStorage.failOn('removeApiKey');
    await deleteAllData();
    apiKeyStorage.clearFailures();

    await pressButton('Retry');

    expect(apiKeyStorage.apiKey).toBeNull();
    expect(getHeading('Add your brand, then create topics.')).toBeOnTheScreen();
  });
});
