import {fireEvent, screen} from '@testing-library/react-native';
import type {Dataset} from '../../lib/storage/dataset';
import type {BrandBlock, ContentSet} from '../../types/model';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createContentSet, createReadyTopic, createSettings} from './records';
import {advanceTime, renderApp, restartApp} from './renderApp';
import {enterText, getInput, pressButton, pressTab} from './userActions';

export const TOPIC = createReadyTopic('How we roast our beans');

/** Exceeds the debounce of both autosave and the claim checker. */
export const TYPING_PAUSE_MS = 500;

export const OVERFLOWING_BODY = Array(40).fill('a').join('\n');

const FRAME_DURATION_MS = 20;

/** Returns data in which TOPIC has a content set. */
export function createDraftData(
  overrides: Partial<ContentSet> = {},
): Partial<Dataset> {
  return {topics: [TOPIC], contentSets: [createContentSet(TOPIC, overrides)]};
}

/** Returns the six draft cards, with changes keyed by card index. */
export function createCards(
  changes: Record<number, {title?: string; body?: string}>,
): ContentSet['cards'] {
  return createContentSet(TOPIC).cards.map(card => ({
    ...card,
    ...changes[card.index],
  }));
}

export async function openCreate(
  data: Partial<Dataset> = {},
  services = createFakeServices(),
) {
  await renderApp({data: {topics: [TOPIC], ...data}, services});
  await pressButton('Create content');
  return services;
}

export function openCreateWithKey(data: Partial<Dataset> = {}) {
  const services = createFakeServices();
  services.apiKeyStorage.apiKey = 'test-key';
  return openCreate(
    {settings: createSettings({apiKeySet: true}), ...data},
    services,
  );
}

export async function openDraft(
  overrides: Partial<ContentSet> = {},
  services = createFakeServices(),
) {
  await renderApp({data: createDraftData(overrides), services});
  await pressButton('Open draft');
  // Hidden tabs stay mounted, as on a phone, only once the tab view has a size.
  fireEvent(screen.getByRole('tab', {name: 'Blog'}), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  return services;
}

export async function openCardsTab(
  overrides: Partial<ContentSet> = {},
  services = createFakeServices(),
) {
  await openDraft(overrides, services);
  await pressTab('Cards');
  return services;
}

export async function openBlockList() {
  await pressTab('Settings');
  await pressButton(/^Brand blocks/);
}

export async function renderBlockList(blocks: BrandBlock[]) {
  const services = await renderApp({data: {blocks}});
  await openBlockList();
  return services;
}

export function getInputText(label: string): string {
  return getInput(label).props.value;
}

/** Ends the process, so the draft shows only what had been written. */
export async function reopenDraftAfterRestart(services: FakeServices) {
  await restartApp(services);
  await pressButton('Open draft');
}

export async function submitAnswer(answerText: string) {
  await enterText('AI answer', answerText);
  await pressButton('Use this answer');
}

/** Starts and ends on the Cards tab. */
export async function pasteWholeAnswer(answerText: string) {
  await pressButton('Paste whole answer');
  await submitAnswer(answerText);
}

export function getCardSlot(cardIndex: number) {
  return screen.getByRole('button', {name: new RegExp(`^Card ${cardIndex},`)});
}

export async function openCard(cardIndex: number) {
  fireEvent.press(getCardSlot(cardIndex));
  await advanceTime();
}

export function queryCaptureStages() {
  return screen.queryAllByTestId('capture-stage', {
    includeHiddenElements: true,
  });
}

/** Sends the layout event that the phone sends for the mounted card. */
export async function captureNextCard() {
  fireEvent(queryCaptureStages()[0], 'layout');
  await advanceTime(FRAME_DURATION_MS);
}

export async function captureRemainingCards() {
  while (queryCaptureStages().length > 0) {
    await captureNextCard();
  }
}

export async function makeImages() {
  await pressButton('Make images');
  await captureRemainingCards();
}
