import { shrinkInSteps, type PixelSize } from '../common/shrinkInSteps';
import { toPickedFile } from './pickedFiles';

export async function drawJpeg(source: CanvasImageSource, size: PixelSize, quality: number) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left to draw the photo');

  // JPEG would turn a transparent page black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return toPickedFile(new File([jpeg], 'photo.jpg', { type: jpeg.type }));
}

/** `decode()` would unpack every pixel just to tell the size, and refuses very large photos. */
const loadImage = (uri: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('The browser cannot decode this image'));
    image.src = uri;
  });

export const shrinkPhoto = shrinkInSteps({
  measure: loadImage,
  toJpeg: async (uri, size, quality) => drawJpeg(await loadImage(uri), size, quality),
});
