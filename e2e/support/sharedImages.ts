import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import type {AppDriver} from './AppDriver';

export interface ImageSummary {
  format: string;
  width: number;
  height: number;
  /** The largest standard deviation of a color channel. A blank image has 0. */
  colorDeviation: number;
  pixelHash: string;
}

async function summarizeImage(file: Buffer): Promise<ImageSummary> {
  const image = sharp(file).removeAlpha();
  const {format, width, height} = await image.metadata();
  const {channels} = await image.stats();
  const pixels = await image.raw().toBuffer();
  return {
    format,
    width,
    height,
    colorDeviation: Math.max(...channels.map(channel => channel.stdev)),
    pixelHash: createHash('sha256').update(pixels).digest('hex'),
  };
}

/** Downloads every file of the share sheet, once it opens. */
export async function downloadSharedImages(
  app: AppDriver,
): Promise<ImageSummary[]> {
  await app.shareSheet.waitFor();
  const summaries: ImageSummary[] = [];
  for (const link of await app.shareSheet.getByRole('link').all()) {
    const download = app.page.waitForEvent('download');
    await link.tap();
    const file = await readFile(await (await download).path());
    summaries.push(await summarizeImage(file));
  }
  return summaries;
}
