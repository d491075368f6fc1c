import {screen, within} from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {LoadedAdBanner} from '../fakes/FakeAdBanner';
import {FakeGallery} from '../fakes/FakeGallery';
import {advanceTime} from '../support/renderApp';
import {setUpScreenTests} from '../support/systemEvents';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressTab,
} from '../support/userActions';
import {
  captureNextCard,
  captureRemainingCards,
  createCards,
  makeImages,
  openCard,
  openCardsTab,
  openCreate,
  OVERFLOWING_BODY,
  queryCaptureStages,
} from '../support/writingActions';

const EMPTY_CARD = {title: '', body: ' '};
const FAILURE_MESSAGE = /^Couldn’t make the images/;

setUpScreenTests();

/** Returns, for each later capture, the text of the stages mounted during it. */
function recordCapturedTexts({imageCapture}: FakeServices) {
  const capturedTexts: string[] = [];
  imageCapture.onCapture = () => {
    capturedTexts.push(
      queryCaptureStages()
        .flatMap(stage =>
          within(stage).getAllByText(/./, {includeHiddenElements: true}),
        )
        .map(line => line.props.children)
        .join('\n'),
    );
  };
  return capturedTexts;
}

describe('making images', () => {
  test('mounts one card at a time, in order', async () => {
    const capturedTexts = recordCapturedTexts(await openCardsTab());

    await makeImages();

    expect(capturedTexts.map(text => text.match(/Draft title \d/g))).toEqual(
      [1, 2, 3, 4, 5, 6].map(index => [`Draft title ${index}`]),
    );
  });

  test('shows progress and shares nothing before the last card', async () => {
    const {sharing} = await openCardsTab();
    await pressButton('Make images');

    await captureNextCard();

    expect(screen.getByText('Making image 2 of 6…')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
    expect(sharing.sharedImageBatches).toEqual([]);
  });

  test('draws an edit made just before', async () => {
    const capturedTexts = recordCapturedTexts(await openCardsTab());
    await openCard(1);
    await enterText('Title', 'Fresh beans');
    await pressButton('Done');

    await makeImages();

    expect(capturedTexts[0]).toContain('Fresh beans');
  });

  test('releases every temporary capture', async () => {
    const {imageCapture} = await openCardsTab();

    await makeImages();

    expect(new Set(imageCapture.releasedUris).size).toBe(6);
  });

  test('runs once on a double tap', async () => {
    const {sharing} = await openCardsTab();

    await pressButtonTwice('Make images');
    await captureRemainingCards();

    expect(sharing.sharedImageBatches).toHaveLength(1);
  });

  test('opens no share sheet after the user left during the last capture', async () => {
    const {imageCapture, sharing} = await openCardsTab({
      cards: createCards({
        2: EMPTY_CARD,
        3: EMPTY_CARD,
        4: EMPTY_CARD,
        5: EMPTY_CARD,
        6: EMPTY_CARD,
      }),
    });
    let resolveCapture = () => {};
    imageCapture.onCapture = () =>
      new Promise<void>(resolve => {
        resolveCapture = resolve;
      });
    await pressButton('Make images');
    await captureNextCard();

    await pressButton('Back');
    resolveCapture();
    await advanceTime();

    expect(imageCapture.captures).toHaveLength(1);
    expect(sharing.sharedImageBatches).toEqual([]);
  });

  test('warns about cut text in the app but not in the image', async () => {
    const capturedTexts = recordCapturedTexts(
      await openCardsTab({cards: createCards({2: {body: OVERFLOWING_BODY}})}),
    );

    await makeImages();

    expect(screen.getByText(/cut off on these images: 2$/)).toBeOnTheScreen();
    expect(capturedTexts[1]).toContain('…');
    expect(capturedTexts[1]).not.toMatch(/cut/);
  });

  test('hides the ad slot until the preview closes', async () => {
    await openCardsTab({}, createFakeServices({AdBanner: LoadedAdBanner}));

    await makeImages();
    expect(screen.queryByText('Non-personalized ad')).toBeNull();
    await pressButton('Back');

    expect(screen.getByText('Non-personalized ad')).toBeOnTheScreen();
  });

  test('can end with "Mark as used"', async () => {
    await openCardsTab();
    await makeImages();

    await pressButton('Mark as used');

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });
});

describe('empty cards', () => {
  const cards = createCards({2: EMPTY_CARD, 5: EMPTY_CARD});

  test('are skipped with a notice', async () => {
    const {sharing} = await openCardsTab({cards});

    await makeImages();

    expect(screen.getByText(/were skipped: 2, 5$/)).toBeOnTheScreen();
    expect(sharing.sharedImageBatches[0]).toHaveLength(4);
  });

  test('leave no gap in the page numbers', async () => {
    const capturedTexts = recordCapturedTexts(await openCardsTab({cards}));

    await makeImages();

    expect(capturedTexts.map(text => text.match(/\d \/ \d/)?.[0])).toEqual([
      '1 / 4',
      '2 / 4',
      '3 / 4',
      '4 / 4',
    ]);
  });

  test('open no preview when there is no other card', async () => {
    await openCreate();
    await pressButton('Write it myself');
    await pressTab('Cards');

    await pressButton('Make images');

    expect(screen.getByText(/^All six cards are empty/)).toBeOnTheScreen();
    expect(screen.queryByText('Card images')).toBeNull();
  });
});

describe('failures', () => {
  test('Retry continues from the card whose capture failed', async () => {
    const {imageCapture, sharing} = await openCardsTab();
    await pressButton('Make images');
    await captureNextCard();
    imageCapture.failOn('captureView');
    await captureNextCard();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();

    imageCapture.clearFailures();
    await pressButton('Retry');
    await captureRemainingCards();

    expect(imageCapture.captures).toHaveLength(6);
    expect(sharing.sharedImageBatches[0]).toHaveLength(6);
  });

  test('a failed file write is reported and releases its capture', async () => {
    const {files, imageCapture} = await openCardsTab();
    files.failOn('storeImage');

    await makeImages();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(imageCapture.releasedUris).toHaveLength(1);
  });

  test('a failed share is reported and repeated with the same files', async () => {
    const {files, sharing} = await openCardsTab();
    sharing.failOn('shareImages');
    await makeImages();
    expect(screen.getByText(/^Couldn’t open the share/)).toBeOnTheScreen();

    sharing.clearFailures();
    await pressButton('Share');

    expect(sharing.sharedImageBatches).toEqual([files.cachedImageUris]);
  });
});

describe('"Save to gallery"', () => {
  async function makeImagesWithGallery(gallery: FakeGallery | null) {
    const services = await openCardsTab({}, createFakeServices({gallery}));
    await makeImages();
    return services;
  }

  test('saves the six images once on a double tap', async () => {
    const gallery = new FakeGallery();
    const {files} = await makeImagesWithGallery(gallery);

    await pressButtonTwice('Save to gallery');

    expect(gallery.savedImageUris).toEqual(files.cachedImageUris);
    expect(screen.getByText(/^6 images saved/)).toBeOnTheScreen();
  });

  test('leads to system settings when permission is denied', async () => {
    const gallery = new FakeGallery();
    gallery.isPermissionGranted = false;
    const {systemLinks} = await makeImagesWithGallery(gallery);

    await pressButton('Save to gallery');
    await pressButton('Settings');

    expect(systemLinks.openAppSettingsCount).toBe(1);
  });

  test('reports a failure', async () => {
    const gallery = new FakeGallery();
    gallery.failOn('saveImages');
    await makeImagesWithGallery(gallery);

    await pressButton('Save to gallery');

    expect(screen.getByText(/^Couldn’t save every image/)).toBeOnTheScreen();
  });

  test('is absent where the share sheet saves images', async () => {
    await makeImagesWithGallery(null);

    expect(screen.queryByRole('button', {name: 'Save to gallery'})).toBeNull();
  });
});
