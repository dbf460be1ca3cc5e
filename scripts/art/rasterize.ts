import sharp, {type Sharp} from 'sharp';
import {createDieCutMask} from './dieCut';
import type {Effect} from './pictures';
import {parseElement} from './svgDom';

const STICKER_SIZE_PX = 512;
/** Room for the border and its shadow. */
const STICKER_MARGIN_PX = 26;
const BORDER_PX = 16;
const FILLET_PX = 8;
const SHADOW_OFFSET_PX = 7;
const SHADOW_COLOR = '#35284A29';
const SILHOUETTE_COLOR = '#A0AEC0';
const SILHOUETTE_BORDER_COLOR = '#E2E8F0';
const SILHOUETTE_COLOR_COUNT = 16;
const TRANSPARENT = '#00000000';
/** Blurring and then steepening the ramp removes the pixel steps of the border. */
const SMOOTHING_SIGMA = 2;
const SMOOTHING_GAIN = 4;

function convertToBuffer(image: Sharp): Promise<Buffer> {
  return image.png({compressionLevel: 0}).toBuffer();
}

/** Trims the drawing and centres it, so that stickers fill their slots evenly. */
async function fitSticker(svg: Buffer): Promise<Buffer> {
  const size = STICKER_SIZE_PX - 2 * STICKER_MARGIN_PX;
  return convertToBuffer(
    sharp(svg)
      .trim({background: TRANSPARENT})
      .resize(size, size, {fit: 'contain', background: TRANSPARENT})
      .extend({...createInsets(STICKER_MARGIN_PX), background: TRANSPARENT}),
  );
}

function createInsets(px: number) {
  return {top: px, right: px, bottom: px, left: px};
}

/** Returns a white image of the die-cut shape around the square `drawing`. */
async function createBorder(drawing: Buffer): Promise<Buffer> {
  const padding = BORDER_PX + FILLET_PX + 2;
  const {width} = await sharp(drawing).metadata();
  const size = width + 2 * padding;
  const alpha = await sharp(drawing)
    .extend({...createInsets(padding), background: TRANSPARENT})
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const mask = createDieCutMask(alpha, size, BORDER_PX, FILLET_PX);
  const smoothMask = await convertToBuffer(
    sharp(mask, {raw: {width: size, height: size, channels: 1}})
      .extract({left: padding, top: padding, width, height: width})
      .blur(SMOOTHING_SIGMA)
      .linear(SMOOTHING_GAIN, -128 * (SMOOTHING_GAIN - 1))
      .toColourspace('b-w'),
  );
  return convertToBuffer(
    sharp({
      create: {width, height: width, channels: 3, background: '#fff'},
    }).joinChannel(smoothMask),
  );
}

/** Returns the shape of `image` in one `color`. */
function fillShape(image: Buffer, color: string): Promise<Buffer> {
  const pixel = {width: 1, height: 1, channels: 4, background: color} as const;
  return convertToBuffer(
    sharp(image).composite([{input: {create: pixel}, tile: true, blend: 'in'}]),
  );
}

async function createShadow(border: Buffer): Promise<Buffer> {
  const size = STICKER_SIZE_PX;
  return convertToBuffer(
    sharp(await fillShape(border, SHADOW_COLOR))
      .extract({left: 0, top: 0, width: size, height: size - SHADOW_OFFSET_PX})
      .extend({top: SHADOW_OFFSET_PX, background: TRANSPARENT}),
  );
}

function stackLayers(bottom: Buffer, ...others: Buffer[]): Sharp {
  return sharp(bottom).composite(others.map(input => ({input})));
}

async function applyEffect(svg: Buffer, effect: Effect): Promise<Sharp> {
  if (effect === 'none') {
    return sharp(svg);
  }
  const drawing = await (effect === 'outline'
    ? convertToBuffer(sharp(svg))
    : fitSticker(svg));
  const border = await createBorder(drawing);
  switch (effect) {
    case 'outline':
      return stackLayers(border, drawing);
    case 'sticker':
      return stackLayers(await createShadow(border), border, drawing);
    case 'silhouette':
      return stackLayers(
        await fillShape(border, SILHOUETTE_BORDER_COLOR),
        await fillShape(drawing, SILHOUETTE_COLOR),
      );
  }
}

/** Returns a palette PNG, or a true-colour one where the root has `data-true-color`. */
export async function rasterizeSvg(svg: string, effect: Effect) {
  const image = await applyEffect(Buffer.from(svg), effect);
  if (parseElement(svg).hasAttribute('data-true-color')) {
    image.png({compressionLevel: 9, adaptiveFiltering: true});
  } else if (effect === 'silhouette') {
    image.png({compressionLevel: 9, colors: SILHOUETTE_COLOR_COUNT, dither: 0});
  } else {
    image.png({compressionLevel: 9, palette: true});
  }
  return image.toBuffer({resolveWithObject: true});
}
