export type PhotoOrigin = 'gallery' | 'files';

export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

/** A full-width band of an image, in its own pixels. */
export interface Band {
  top: number;
  height: number;
}

export interface JpegOptions {
  /** The whole image if absent. */
  band?: Band;
  /** The longest side of the result. A smaller image is not enlarged. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
}

export interface OpenPhoto {
  width: number;
  height: number;
  /** A fresh JPEG without metadata, as base64. */
  toJpeg(options: JpegOptions): Promise<string>;
}

export interface PhotoSource {
  pick(origin: PhotoOrigin, limit: number): Promise<PickResult>;
  /** Rejects if the file is not an image. */
  open(uri: string): Promise<OpenPhoto>;
  /** Deletes the copies that picking and opening made, and any that an earlier run left. */
  sweep(): Promise<void>;
}
