import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {MAX_BATCH_KEY_COUNT} from '../../lib/storage/batches';
import {launchWithData} from '../support/launchStore';
import {getHeading} from '../support/queries';
import {createUsedTopic} from '../support/records';
import {advanceTime, renderApp} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {pressControl} from '../support/userActions';

const READ_DELAY_MS = 100;
const BANK_LOAD_DURATION_MS = 10 * READ_DELAY_MS;

setUpScreenTests();

/** Without a ready topic, Home leads to both Add topic and Generate topics. */
async function renderHomeBeforeBankLoad() {
  const topics = times(MAX_BATCH_KEY_COUNT + 1, index =>
    createUsedTopic(`Used ${index}`, new Date(2025, 0, index)),
  );
  // The first launch writes the launch index.
  const {actions, services} = await launchWithData({topics});
  await actions.flushWrites();
  services.storage.readDelayMs = READ_DELAY_MS;
  await renderApp({data: null, services});
  await screen.findByRole('tab', {name: 'Home'});
}

test.each([
  ['Topic bank', 'tab'],
  ['Calendar', 'tab'],
  ['Add topic', 'button'],
  ['Generate topics', 'button'],
])('%s waits until a large bank has loaded', async (name, role) => {
  await renderHomeBeforeBankLoad();

  await pressControl(role, name);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name})).toBeNull();

  await advanceTime(BANK_LOAD_DURATION_MS);

  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(getHeading(name)).toBeOnTheScreen();
});
