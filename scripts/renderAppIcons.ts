/** Renders the icons and launch logos of both native projects from assets/appIcon/. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {PINK} from '../config/theme';

const SOURCE_DIRECTORY = 'assets/appIcon';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Solfari/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const ADAPTIVE_ICON_SIZE_DP = 108;
const NOTIFICATION_ICON_SIZE_DP = 24;
const LAUNCH_LOGO_SIZE_DP = 288;
const APP_STORE_ICON_SIZE_PX = 1024;
const PLAY_STORE_ICON_SIZE_PX = 512;

/** Each layer is an adaptive-icon canvas, of which a launcher shows the central two thirds. */
const CANVAS_SIZE_PX = 1536;
const VISIBLE_REGION = {left: 256, top: 256, width: 1024, height: 1024};

/** Returns a circle that stays inside the one to which Android masks a splash screen's icon. */
function createLogoCircle(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}"><circle cx="50%" cy="50%" r="32%" ${attributes}/></svg>`,
  );
}

function renderLayer(layerName: string): Promise<Buffer> {
  return sharp(path.join(SOURCE_DIRECTORY, `${layerName}.svg`))
    .resize(CANVAS_SIZE_PX)
    .toBuffer();
}

async function writePng(image: Sharp, sizePx: number, outputPath: string) {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.resize(sizePx).png({compressionLevel: 9}).toFile(outputPath);
}

async function renderAppIcons() {
  const background = await renderLayer('background');
  const foreground = await renderLayer('foreground');
  const monochrome = await renderLayer('monochrome');
  const icon = await sharp(background)
    .composite([{input: foreground}])
    .toBuffer();
  const launchLogo = await sharp(icon)
    .composite([
      {input: createLogoCircle('fill="black"'), blend: 'dest-in'},
      // The outline separates the white keys from the light launch screen.
      {
        input: createLogoCircle(
          `fill="none" stroke="${PINK.base}" stroke-width="2%"`,
        ),
      },
    ])
    .toBuffer();

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const layers = {background, foreground, monochrome};
    for (const [layerName, layer] of Object.entries(layers)) {
      await writePng(
        sharp(layer),
        ADAPTIVE_ICON_SIZE_DP * scale,
        `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_${layerName}.png`,
      );
    }
    const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
    await writePng(
      sharp(monochrome).extract(VISIBLE_REGION),
      NOTIFICATION_ICON_SIZE_DP * scale,
      `${drawableDirectory}/ic_notification.png`,
    );
    await writePng(
      sharp(launchLogo),
      LAUNCH_LOGO_SIZE_DP * scale,
      `${drawableDirectory}/launch_logo.png`,
    );
  }

  for (const scale of IOS_SCALES) {
    await writePng(
      sharp(launchLogo),
      LAUNCH_LOGO_SIZE_DP * scale,
      `${IOS_CATALOG_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
  // App Store Connect rejects an icon with an alpha channel.
  await writePng(
    sharp(icon).extract(VISIBLE_REGION).removeAlpha(),
    APP_STORE_ICON_SIZE_PX,
    `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  await writePng(
    sharp(icon).extract(VISIBLE_REGION),
    PLAY_STORE_ICON_SIZE_PX,
    `${SOURCE_DIRECTORY}/playStoreIcon.png`,
  );
}

renderAppIcons();
