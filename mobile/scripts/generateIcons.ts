// Renders assets/icon.svg as every PNG icon of the iOS, Android and web apps.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './runCommand';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const TILE_PATTERN = /<rect width="40"[^>]*\/>/;

/** Returns `svg` with `margin` units added on each side of its 40-unit canvas. A negative margin crops. */
function addMargin(svg: string, margin: number): string {
  const size = 40 + 2 * margin;
  return svg.replace('viewBox="0 0 40 40"', `viewBox="${-margin} ${-margin} ${size} ${size}"`);
}

async function writePng(relativePath: string, svg: string, size: number, backgroundColor?: string): Promise<void> {
  const path = join(MOBILE_DIRECTORY, relativePath);
  await mkdir(dirname(path), { recursive: true });
  const image = sharp(Buffer.from(svg)).resize(size);
  // The App Store refuses an icon that has an alpha channel.
  await (backgroundColor ? image.flatten({ background: backgroundColor }) : image).png().toFile(path);
}

async function generateIcons(): Promise<void> {
  const tileSvg = await readFile(join(MOBILE_DIRECTORY, 'assets/icon.svg'), 'utf8');
  const tileColor = /fill="(#\w+)"/.exec(tileSvg)?.[1];
  const glyphSvg = tileSvg.replace(TILE_PATTERN, '');

  await writePng('ios/Locumfolio/Images.xcassets/AppIcon.appiconset/icon-1024.png', glyphSvg, 1024, tileColor);

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const resources = 'android/app/src/main/res';
    await writePng(`${resources}/mipmap-${density}/ic_launcher.png`, addMargin(tileSvg, 2), 48 * scale);
    // A launcher shows only the middle 72 dp of the 108 dp layer.
    await writePng(`${resources}/mipmap-${density}/ic_launcher_foreground.png`, addMargin(glyphSvg, 12), 108 * scale);
    await writePng(`${resources}/drawable-${density}/ic_notification.png`, addMargin(glyphSvg, -8), 24 * scale);
  }

  await writePng('../web/public/icons/icon-192.png', tileSvg, 192);
  await writePng('../web/public/icons/icon-512.png', tileSvg, 512);
  await writePng('../web/public/icons/icon-maskable-512.png', addMargin(glyphSvg, 3), 512, tileColor);
  await writePng('../web/public/icons/apple-touch-icon.png', glyphSvg, 180, tileColor);
}

void generateIcons();
