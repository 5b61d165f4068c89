import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { disk, folders, onAndroid } from './disk';

// An image file here is JSON that describes the picture, so a test can see what was done to it.
export const imageFile = (width, height, rest = {}) => JSON.stringify({ width, height, ...rest });
export const decodeImage = base64 => JSON.parse(Buffer.from(base64, 'base64').toString());
export const imagesIn = ({ body }) =>
  [body.imageBase64, ...(body.moreImagesBase64 ?? [])].map(decodeImage);

export const nativeUuid = () => (onAndroid ? randomUUID() : randomUUID().toUpperCase());

const load = uri => JSON.parse(disk.read(uri).toString());

export const ImageLoader = {
  async getSize(uri) {
    if (onAndroid) return load(uri);
    const isImage = disk.read(uri).toString().startsWith('{');
    return isImage ? [load(uri).width, load(uri).height] : [0, 0];
  },
};

export const RNCImageEditor = {
  async cropImage(uri, { offset, size }) {
    const path = onAndroid
      ? `${folders.externalCaches}/ReactNative_cropped_image_${offset.y}.jpg`
      : `${folders.caches}/ReactNative_cropped_image_/${nativeUuid()}.jpg`;
    const piece = { ...load(uri), ...size, top: offset.y };
    return { path, uri: disk.write(path, JSON.stringify(piece)) };
  },
};

export const ImageResizer = {
  async createResizedImage(uri, maxWidth, maxHeight, format, quality, ...rest) {
    const [mode, onlyScaleDown, , , keepMeta] = rest;
    const { width, height, gps, ...picture } = load(uri);
    const fit = (mode === 'cover' ? Math.max : Math.min)(maxWidth / width, maxHeight / height);
    const scale = onlyScaleDown ? Math.min(fit, 1) : fit;
    const path = `${folders.caches}/${nativeUuid()}.${onAndroid ? format : 'jpg'}`;
    const resized = imageFile(Math.round(width * scale), Math.round(height * scale), {
      ...picture,
      ...(keepMeta && { gps }),
      format,
      quality: Math.trunc(quality),
    });
    return { path, uri: disk.write(path, resized) };
  },
};
