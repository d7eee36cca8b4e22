import sharp, { type Sharp } from 'sharp';

import { ITEM_DEFS } from '@/lib/rewards/catalogue';

const BRAND_DIRECTORY = 'assets/brand';
const ICON_BACKGROUND = '#F7F2E8';
const ICON_SIZE = 1024;
const ITEM_DIRECTORY = 'assets/items';
const ITEM_SIZE = 720;

/** Renders the SVG at `path` on a transparent square of `size` pixels, inset by `margin`. */
function renderSvg(path: string, size: number, margin = 0): Sharp {
  return sharp(path)
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });
}

async function renderBrandArt(): Promise<void> {
  const bowlPath = `${BRAND_DIRECTORY}/bowl.svg`;
  const monochromePath = `${BRAND_DIRECTORY}/bowl-monochrome.svg`;
  const iconForeground = await renderSvg(bowlPath, ICON_SIZE, 50).toBuffer();
  const images = {
    'icon.png': sharp(iconForeground).flatten({ background: ICON_BACKGROUND }),
    // Android masks an adaptive icon to the central two thirds.
    'adaptive-icon.png': renderSvg(bowlPath, ICON_SIZE, 190),
    'adaptive-icon-monochrome.png': renderSvg(monochromePath, ICON_SIZE, 190),
    'splash.png': renderSvg(bowlPath, 720),
    'notification-icon.png': renderSvg(monochromePath, 96),
    'bowl.webp': renderSvg(bowlPath, 840).webp({ quality: 90 }),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(`${BRAND_DIRECTORY}/${fileName}`);
  }
}

async function renderItemArt(): Promise<void> {
  for (const { art } of ITEM_DEFS) {
    await renderSvg(`${ITEM_DIRECTORY}/source/${art}.svg`, ITEM_SIZE)
      // Default chroma subsampling desaturates thin gold lines on a dark glaze.
      .webp({ quality: 82, smartSubsample: true })
      .toFile(`${ITEM_DIRECTORY}/${art}.webp`);
  }
}

void renderBrandArt().then(renderItemArt);
