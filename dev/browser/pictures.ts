import { withObjectUrl } from './browserFiles';

/** Reads the header only: the pixels are decoded when the picture is drawn. */
export const loadPicture = (blob: Blob): Promise<HTMLImageElement> =>
  withObjectUrl(
    blob,
    (src) =>
      new Promise((resolve, reject) => {
        const picture = Object.assign(new Image(), { src });
        picture.onload = () => resolve(picture);
        picture.onerror = () => reject(new Error('Could not load the image'));
      }),
  );

export function redraw(picture: HTMLImageElement, scale: number, type: 'image/jpeg' | 'image/png'): Promise<Blob> {
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type });
}

export async function svgToJpeg(svg: string): Promise<File> {
  const picture = await loadPicture(new Blob([svg], { type: 'image/svg+xml' }));
  return new File([await redraw(picture, 1, 'image/jpeg')], 'specimen.jpg');
}
