import UPNG from 'upng-js';

function pixelsOf(png: ArrayBuffer): { rgba: Uint8Array<ArrayBuffer>; width: number; height: number } {
  const image = UPNG.decode(png);
  return { rgba: new Uint8Array(UPNG.toRGBA8(image)[0]!), width: image.width, height: image.height };
}

export function hasTransparency(png: ArrayBuffer): boolean {
  return pixelsOf(png).rgba.some((value, index) => index % 4 === 3 && value < 255);
}

/** The same PNG as it looks on white paper. */
export function onWhite(png: ArrayBuffer): Uint8Array {
  const { rgba, width, height } = pixelsOf(png);
  for (let pixel = 0; pixel < rgba.length; pixel += 4) {
    const opacity = rgba[pixel + 3]! / 255;
    for (let channel = pixel; channel < pixel + 3; channel++)
      rgba[channel] = 255 - (255 - rgba[channel]!) * opacity;
    rgba[pixel + 3] = 255;
  }
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0));
}
