import {screen} from '@testing-library/react-native';
import {createBlock} from '../support/records';
import {restartApp} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../support/userActions';
import {openBlockList, renderBlockList} from '../support/writingActions';

const BLOCK = createBlock('Book online.');

setUpScreenTests();

describe('adding', () => {
  test('lists a new block under its position, with its frequency', async () => {
    await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', 'Parking is free.');
    await pressControl('radio', 'Middle');
    await pressControl('radio', '1 in 3');

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Middle'})).toBeOnTheScreen();
    expect(screen.getByText('Parking is free.')).toBeOnTheScreen();
    expect(screen.getByText('1 in 3')).toBeOnTheScreen();
  });

  test.each([
    ['blank text', ' \n', 'Please fill this in.'],
    ['301 characters', 'a'.repeat(301), 'Keep it to 300 characters or fewer.'],
  ])('refuses %s', async (_description, text, message) => {
    const {storage} = await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', text);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test('adds one block on a double tap', async () => {
    await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', 'Parking is free.');

    await pressButtonTwice('Save');

    expect(screen.getAllByText('Parking is free.')).toHaveLength(1);
  });

  test('asks before closing an editor that has text', async () => {
    await renderBlockList([]);
    await pressButton('Add block');
    await enterText('Text', 'Parking is free.');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('replaces the text in the list', async () => {
    await renderBlockList([BLOCK]);
    await pressButton(BLOCK.text);
    await enterText('Text', 'Call to book.');

    await pressButton('Save');

    expect(screen.getByText('Call to book.')).toBeOnTheScreen();
    expect(screen.queryByText(BLOCK.text)).toBeNull();
  });

  test('keeps a disabled block disabled', async () => {
    await renderBlockList([{...BLOCK, enabled: false}]);
    await pressButton(BLOCK.text);
    await enterText('Text', 'Call to book.');

    await pressButton('Save');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a block that was switched off is still off after a restart', async () => {
    const services = await renderBlockList([BLOCK]);

    await pressControl('switch', `Use this block: ${BLOCK.text}`);
    await restartApp(services);
    await openBlockList();

    expect(screen.getByText('Turned off')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the block after confirmation, without asking about edits', async () => {
    await renderBlockList([BLOCK]);
    await pressButton(BLOCK.text);
    await enterText('Text', 'Call to book.');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No brand blocks yet')).toBeOnTheScreen();
  });

  test('keeps the block when the confirmation is cancelled', async () => {
    await renderBlockList([BLOCK]);
    await pressButton(BLOCK.text);

    await pressButton('Delete');
    await pressButton('Cancel');
    await pressButton('Close');

    expect(screen.getByText(BLOCK.text)).toBeOnTheScreen();
  });
});

test.each([
  [0, 'In 3 posts'],
  [2, 'In the next post'],
])('a 1 in 3 block counted %i times shows "%s"', async (useCounter, text) => {
  await renderBlockList([{...BLOCK, frequency: 'third', useCounter}]);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
