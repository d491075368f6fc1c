import {useState, type ReactNode, type RefObject} from 'react';
import type {View} from 'react-native';
import {
  CARD_SIZE_PIXELS,
  type CardContent,
} from '../../lib/domain/cards/cardLayout';
import {createId} from '../../lib/domain/createId';
import {useServices} from '../../lib/store/hooks';
import type {CardThemeIndex} from '../../types/model';
import {CaptureStage} from './CaptureStage';

export interface CardExport {
  status: 'running' | 'done' | 'failed';
  imageUris: string[];
  /** Render it while the export runs. It holds the one card being captured. */
  captureStage: ReactNode;
  retryExport(): void;
}

/** Captures contents one at a time, then calls onDone with the files in order. */
export function useCardExport(
  contents: CardContent[],
  themeIndex: CardThemeIndex,
  onDone: (imageUris: string[]) => void,
): CardExport {
  const {files, imageCapture} = useServices();
  const [exportId] = useState(createId);
  const [imageUris, setImageUris] = useState<string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const nextContent = contents[imageUris.length];

  async function exportCard(
    viewRef: RefObject<View | null>,
    pageNumber: number,
  ): Promise<string> {
    const captureUri = await imageCapture.captureView(
      viewRef,
      CARD_SIZE_PIXELS,
    );
    try {
      return await files.storeImage(
        captureUri,
        exportId,
        `card-${pageNumber}.png`,
      );
    } finally {
      imageCapture.releaseCapture(captureUri);
    }
  }

  async function exportNextCard(
    viewRef: RefObject<View | null>,
  ): Promise<void> {
    try {
      const nextUris = [
        ...imageUris,
        await exportCard(viewRef, imageUris.length + 1),
      ];
      setImageUris(nextUris);
      if (nextUris.length === contents.length) {
        onDone(nextUris);
      }
    } catch {
      setHasFailed(true);
    }
  }

  const activeStatus = nextContent ? 'running' : 'done';
  return {
    status: hasFailed ? 'failed' : activeStatus,
    imageUris,
    captureStage: nextContent && !hasFailed && (
      <CaptureStage
        key={nextContent.pageNumber}
        content={nextContent}
        themeIndex={themeIndex}
        onReady={exportNextCard}
      />
    ),
    retryExport: () => setHasFailed(false),
  };
}
