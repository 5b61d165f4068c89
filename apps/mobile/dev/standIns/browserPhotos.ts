import type { JpegOptions, PhotoSource } from '../../src/native';
import { chooseFiles } from './browserFiles';
import type { SimulatedPhone } from './simulatedPhone';

function drawJpeg(image: HTMLImageElement, { band, maxSide, quality }: JpegOptions): string {
  const { width } = image;
  const { top, height } = band ?? { top: 0, height: image.height };
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));

  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser has no 2D canvas');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, top, width, height, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).replace(/^.*?,/, '');
}

export function createBrowserPhotos(phone: SimulatedPhone): PhotoSource {
  const temporary: string[] = [];
  return {
    async pick(_origin, limit) {
      if (phone.getState().photosDenied) return { status: 'denied' };
      const files = await chooseFiles('image/jpeg,image/png,image/webp', limit > 1);
      const uris = files.map(file => URL.createObjectURL(file));
      temporary.push(...uris);
      return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
    },
    async open(uri) {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      const { width, height } = image;
      return { width, height, toJpeg: async options => drawJpeg(image, options) };
    },
    async sweep() {
      for (const uri of temporary.splice(0)) URL.revokeObjectURL(uri);
    },
  };
}
