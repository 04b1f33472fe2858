// Renders every icon of the three targets from assets/icon.svg. Run `npm run icons` after changing it.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ICON_SVG = readFileSync('assets/icon.svg', 'utf8');
const CANVAS_SIZE = 1024;

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Dewline/Images.xcassets';
const DESKTOP_ASSETS = 'desktop/public';

type Variant = {
  /** The fraction of the image's width that the icon's canvas takes. */
  scale?: number;
  css?: string;
};

const NO_BACKGROUND = '#background { display: none }';
const WHITE_MARK = '#mark [fill^="#"] { fill: #fff } #mark [stroke] { stroke: #fff }';
const ROUNDED_CORNERS = '#artwork { clip-path: url(#corners) }';

const ROUNDED: Variant = { css: ROUNDED_CORNERS };
// A launcher shows the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;
const ADAPTIVE_FOREGROUND: Variant = { scale: ADAPTIVE_SCALE, css: NO_BACKGROUND };
const ADAPTIVE_MONOCHROME: Variant = { scale: ADAPTIVE_SCALE, css: `${NO_BACKGROUND} ${WHITE_MARK}` };

function renderIcon(sizePx: number, { scale = 1, css = '' }: Variant = {}): Sharp {
  const viewSize = CANVAS_SIZE / scale;
  const offset = (CANVAS_SIZE - viewSize) / 2;
  const content = ICON_SVG.replace(/<\/?svg[^>]*>/g, '');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
         viewBox="${offset} ${offset} ${viewSize} ${viewSize}">
      <style>${css}</style>
      <clipPath id="corners"><rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="230"/></clipPath>
      <g id="artwork">${content}</g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

function createAndroidIcons(): [string, Sharp][] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, pxPerDp]): [string, Sharp][] => {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    return [
      [`${prefix}.png`, renderIcon(48 * pxPerDp, { ...ROUNDED, scale: 44 / 48 })],
      [`${prefix}_foreground.png`, renderIcon(108 * pxPerDp, ADAPTIVE_FOREGROUND)],
      [`${prefix}_monochrome.png`, renderIcon(108 * pxPerDp, ADAPTIVE_MONOCHROME)],
    ];
  });
}

const ICONS: [string, Sharp][] = [
  ['assets/appIcon.png', renderIcon(96 * 3, ROUNDED)],
  ...createAndroidIcons(),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/splash_icon.png`, renderIcon(240 * 4, ADAPTIVE_FOREGROUND)],
  ['android/play-store-icon.png', renderIcon(512)],
  // App Store Connect rejects a primary icon that has an alpha channel.
  [`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, renderIcon(1024).removeAlpha()],
  [`${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`, renderIcon(1024, { css: NO_BACKGROUND })],
  [
    `${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`,
    renderIcon(1024, { css: `#background { fill: #000 } ${WHITE_MARK}` }).removeAlpha(),
  ],
  [`${IOS_ASSETS}/LaunchIcon.imageset/icon@2x.png`, renderIcon(96 * 2, ROUNDED)],
  [`${IOS_ASSETS}/LaunchIcon.imageset/icon@3x.png`, renderIcon(96 * 3, ROUNDED)],
  [`${DESKTOP_ASSETS}/icon-192.png`, renderIcon(192, ROUNDED)],
  [`${DESKTOP_ASSETS}/icon-512.png`, renderIcon(512, ROUNDED)],
  // The mark must stay inside the central circle of 80 %, which every mask shows.
  [
    `${DESKTOP_ASSETS}/icon-maskable-512.png`,
    renderIcon(512, { scale: 0.85, css: '#background { transform: translate(-512px, -512px) scale(2) }' }),
  ],
];

async function writeIcons(): Promise<void> {
  for (const [path, image] of ICONS) {
    mkdirSync(dirname(path), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(path);
  }
  console.log(`Wrote ${ICONS.length} icons.`);
}

writeIcons();
