import {mkdirSync} from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {readText, resolvePath} from './support/projectFiles';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/HaruPost/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const FULL_VIEW_BOX = '0 0 108 108';
const LAUNCHER_VIEW_BOX = '18 18 72 72';
const SYMBOL_VIEW_BOX = '26 25 58 58';

/** Red channel of the icon's background color, #1d4ed8. */
const BACKGROUND_RED = 0x1d;

function renderIcon(viewBox: string, size: number): Sharp {
  const svg = readText('assets/icon.svg').replace(
    /viewBox="[^"]*"/,
    `viewBox="${viewBox}" width="${size}" height="${size}"`,
  );
  return sharp(Buffer.from(svg));
}

function renderRoundedIcon(size: number): Sharp {
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return renderIcon(LAUNCHER_VIEW_BOX, size).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

/**
 * Android tints monochrome and notification icons by their alpha channel. The
 * red channel separates the blue background from the light shapes on it.
 */
async function renderSilhouette(viewBox: string, size: number): Promise<Sharp> {
  const redValues = await renderIcon(viewBox, size)
    .extractChannel('red')
    .raw()
    .toBuffer();
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  redValues.forEach((red, index) => {
    pixels[index * 4 + 3] =
      ((red - BACKGROUND_RED) * 255) / (255 - BACKGROUND_RED);
  });
  return sharp(pixels, {raw: {width: size, height: size, channels: 4}});
}

async function writePng(image: Sharp, filePath: string): Promise<void> {
  mkdirSync(path.dirname(resolvePath(filePath)), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(resolvePath(filePath));
}

async function writeAndroidIcons(
  density: string,
  scale: number,
): Promise<void> {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
  await writePng(
    renderRoundedIcon(48 * scale),
    `${mipmapDirectory}/ic_launcher.png`,
  );
  await writePng(
    renderIcon(FULL_VIEW_BOX, 108 * scale),
    `${mipmapDirectory}/ic_launcher_foreground.png`,
  );
  await writePng(
    await renderSilhouette(FULL_VIEW_BOX, 108 * scale),
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
  );
  await writePng(
    await renderSilhouette(SYMBOL_VIEW_BOX, 24 * scale),
    `${drawableDirectory}/ic_notification.png`,
  );
  await writePng(
    renderRoundedIcon(96 * scale),
    `${drawableDirectory}/launch_icon.png`,
  );
}

async function writeIosIcons(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    renderIcon(LAUNCHER_VIEW_BOX, 1024).removeAlpha(),
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderRoundedIcon(96 * scale),
      `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    );
  }
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidIcons(density, scale);
  }
  await writeIosIcons();
}

generateIcons();
