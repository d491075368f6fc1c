import {screen} from '@testing-library/react-native';
import type {AiErrorKind} from '../../lib/api/aiError';
import type {Dataset} from '../../lib/storage/dataset';
import type {FakeServices} from '../fakes/createFakeServices';
import {createAnswerText} from '../support/records';
import {advanceTime} from '../support/renderApp';
import {changeAppState, setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressTab,
} from '../support/userActions';
import {
  createDraftData,
  getInputText,
  openCreateWithKey,
  reopenDraftAfterRestart,
  TOPIC,
} from '../support/writingActions';

const PROGRESS_TEXT = 'Gemini is writing…';
const PROMPT_TITLE = 'Copy this prompt into your AI chat';

setUpScreenTests();

async function startPendingGeneration(data: Partial<Dataset> = {}) {
  const services = await openCreateWithKey(data);
  services.aiClient.deferResponses();
  await pressButton('Generate');
  if (data.contentSets) {
    await pressButton('Generate again');
  }
  return services;
}

async function resolveGeneration(
  {aiClient}: FakeServices,
  answerText = createAnswerText(),
) {
  aiClient.resolvePending(answerText);
  await advanceTime();
}

async function rejectGeneration({aiClient}: FakeServices, kind: AiErrorKind) {
  aiClient.rejectPending(kind);
  await advanceTime();
}

function getContentSetKeys({storage}: FakeServices) {
  return [...storage.values.keys()].filter(key => key.includes('contentSet/'));
}

describe('generating', () => {
  test('shows progress while the request runs', async () => {
    await startPendingGeneration();

    expect(screen.getByText(PROGRESS_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Generate'})).toBeBusy();
  });

  test('calls a connection lost in the background an interruption', async () => {
    const services = await startPendingGeneration();
    await changeAppState('background');

    await rejectGeneration(services, 'noConnection');

    expect(screen.getByText('Request interrupted')).toBeOnTheScreen();
  });

  test('opens a complete answer without a warning', async () => {
    const services = await startPendingGeneration();

    await resolveGeneration(services);

    expect(getInputText('Blog post')).toBe('New blog');
    expect(screen.queryByText(/may be cut off/)).toBeNull();
  });

  test('uses an answer without its end marker, and warns', async () => {
    const services = await startPendingGeneration();

    await resolveGeneration(services, '[BLOG]\nWe roast on');

    expect(getInputText('Blog post')).toBe('We roast on');
    expect(screen.getByText(/may be cut off/)).toBeOnTheScreen();
  });

  test('sends one request on a double tap', async () => {
    const {aiClient} = await openCreateWithKey();
    aiClient.deferResponses();

    await pressButtonTwice('Generate');

    expect(aiClient.prompts).toEqual([expect.stringContaining(TOPIC.title)]);
  });

  test('Cancel aborts the request and shows no error', async () => {
    const {aiClient} = await startPendingGeneration();

    await pressButton('Cancel');

    expect(aiClient.abortSignals[0]?.aborted).toBe(true);
    expect(screen.queryByText(/^Gemini/)).toBeNull();
    expect(screen.getByRole('button', {name: 'Generate'})).toBeEnabled();
  });

  test('prompt mode is one tap away during a request', async () => {
    await startPendingGeneration();

    await pressButton('Prompt mode');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(PROGRESS_TEXT)).toBeNull();
  });
});

describe('failures', () => {
  test.each<[AiErrorKind, string]>([
    ['keyRejected', 'Key rejected'],
    ['quotaReached', 'Quota reached'],
    ['noConnection', 'No connection'],
    ['regionUnsupported', 'Gemini isn’t available'],
    ['contentFiltered', 'Try rewording the topic.'],
    ['serviceUnavailable', 'Gemini could not answer'],
  ])('%s shows "%s" and leads to prompt mode', async (kind, message) => {
    const services = await startPendingGeneration();

    await rejectGeneration(services, kind);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressButton('Use prompt mode');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('a rejected key leads to Settings', async () => {
    await rejectGeneration(await startPendingGeneration(), 'keyRejected');

    await pressButton('Open Settings');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  test('an unreadable keychain asks for the key and shows the prompt', async () => {
    const {apiKeyStorage} = await openCreateWithKey();
    apiKeyStorage.failOn('getApiKey');

    await pressButton('Generate');

    expect(screen.getByText('Enter your key again')).toBeOnTheScreen();
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('a failure keeps the draft', async () => {
    const services = await startPendingGeneration(createDraftData());

    await rejectGeneration(services, 'quotaReached');
    await pressButton(/^Open draft/);

    expect(getInputText('Blog post')).toBe('Draft blog');
  });

  test('a failure that was seen is gone on the next visit', async () => {
    await rejectGeneration(await startPendingGeneration(), 'keyRejected');

    await pressButton('Back');
    await pressButton('Create content');

    expect(screen.queryByText('Key rejected')).toBeNull();
  });
});

describe('generating again', () => {
  test('sends nothing when the question is cancelled', async () => {
    const {aiClient} = await openCreateWithKey(createDraftData());

    await pressButton('Generate');
    expect(screen.getByText('Replace your draft?')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(aiClient.prompts).toEqual([]);
  });

  test('Undo restores the replaced draft', async () => {
    await resolveGeneration(await startPendingGeneration(createDraftData()));
    expect(getInputText('Blog post')).toBe('New blog');

    await pressButton('Undo');

    expect(getInputText('Blog post')).toBe('Draft blog');
  });
});

describe('after the user has left', () => {
  async function editDraftDuringGeneration() {
    const services = await startPendingGeneration(createDraftData());
    await pressButton(/^Open draft/);
    await enterText('Blog post', 'My edit');
    await resolveGeneration(services);
    return services;
  }

  test('the answer is saved', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');

    await resolveGeneration(services);
    await reopenDraftAfterRestart(services);

    expect(getInputText('Blog post')).toBe('New blog');
  });

  test('a toast offers to open the answer', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');

    await resolveGeneration(services);
    await pressButton('Open');

    expect(getInputText('Blog post')).toBe('New blog');
  });

  test('a toast reports a failure and leads to its cause', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');

    await rejectGeneration(services, 'quotaReached');
    expect(
      screen.getByText('Gemini didn’t write your posts'),
    ).toBeOnTheScreen();
    await pressButton('Open');

    expect(screen.getByText('Quota reached')).toBeOnTheScreen();
  });

  test('the answer opens when the user has returned to Create', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');
    await pressButton('Create content');

    await resolveGeneration(services);

    expect(getInputText('Blog post')).toBe('New blog');
  });

  test('the answer does not replace an edit made meanwhile', async () => {
    await editDraftDuringGeneration();

    expect(getInputText('Blog post')).toBe('My edit');
    expect(screen.getByText(/while you were editing/)).toBeOnTheScreen();
  });

  test('the toast does not offer to open posts that are already open', async () => {
    await editDraftDuringGeneration();

    expect(screen.getByText('Gemini’s answer is ready')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
  });

  test('a pending answer can still be applied after a restart', async () => {
    await reopenDraftAfterRestart(await editDraftDuringGeneration());

    await pressButton('Use the new answer');

    expect(getInputText('Blog post')).toBe('New blog');
  });

  test('"Keep my text" discards the pending answer', async () => {
    await editDraftDuringGeneration();

    await pressButton('Keep my text');

    expect(getInputText('Blog post')).toBe('My edit');
    expect(screen.queryByText(/while you were editing/)).toBeNull();
  });

  test('the answer does not restore a deleted topic', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');
    await pressTab('Topic bank');
    await pressButton(`More actions: ${TOPIC.title}`);
    await pressButton('Delete');

    await resolveGeneration(services);

    expect(screen.queryByText(TOPIC.title)).toBeNull();
    expect(getContentSetKeys(services)).toEqual([]);
  });

  test('the answer stores nothing after all data was deleted', async () => {
    const services = await startPendingGeneration();
    await pressButton('Back');
    await pressTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete all');

    await resolveGeneration(services);

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(getContentSetKeys(services)).toEqual([]);
  });
});
