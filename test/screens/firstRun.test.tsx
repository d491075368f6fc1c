import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {getHeading, queryButton} from '../support/queries';
import {renderApp, restartApp} from '../support/renderApp';
import {createServicesWithData} from '../support/storedData';
import {setUpScreenTests} from '../support/systemEvents';
import {pressButton} from '../support/userActions';

setUpScreenTests();

test('explains on-device storage and AI accuracy', async () => {
  await renderApp({data: null});

  expect(screen.getByText('Stays on your phone')).toBeOnTheScreen();
  expect(screen.getByText('AI text can be wrong.')).toBeOnTheScreen();
});

test.each([
  ['Set up my brand', 'Brand'],
  ['I have a backup', 'Back up and restore'],
])('"%s" opens %s', async (buttonName, heading) => {
  await renderApp({data: null});

  await pressButton(buttonName);

  expect(getHeading(heading)).toBeOnTheScreen();
});

test('requests tracking once, also when the app ends during first run', async () => {
  const services = await renderApp({data: null});

  await restartApp(services);

  expect(screen.getByText('Stays on your phone')).toBeOnTheScreen();
  expect(services.tracking.permissionRequestCount).toBe(1);
});

test('opens on Home once the notice has been passed', async () => {
  const services = await renderApp({data: null});
  await pressButton('Set up my brand');

  await restartApp(services);

  expect(getHeading('Add your brand, then create topics.')).toBeOnTheScreen();
});

test('a fresh install clears the key of an earlier install', async () => {
  const services = createFakeServices();
  services.apiKeyStorage.apiKey = 'earlier-key';

  await renderApp({data: null, services});

  expect(services.apiKeyStorage.apiKey).toBeNull();
});

test('a failed read is not a fresh install', async () => {
  const services = await createServicesWithData();
  services.apiKeyStorage.apiKey = 'stored-key';
  services.storage.shouldFailReads = true;

  await renderApp({data: null, services});

  expect(queryButton('I have a backup')).toBeNull();
  expect(services.apiKeyStorage.apiKey).toBe('stored-key');
  expect(services.tracking.permissionRequestCount).toBe(0);
});
