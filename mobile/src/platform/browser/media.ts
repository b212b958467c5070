import { CameraType, launchCameraAsync } from 'expo-image-picker';
import { scaledSize, type MediaServices } from '../../services/media';
import { pickDocuments, pickedPhotos } from '../pickers';

export const mediaServices: MediaServices = {
  pickFiles: (source, { multiple }) =>
    source === 'camera'
      ? launchCameraAsync({ cameraType: CameraType.back }).then(pickedPhotos)
      : pickDocuments(source === 'photos' ? 'image/*' : '*/*', multiple),

  /** A file input needs no permission. */
  deniedSources: () => Promise.resolve([]),

  /** In a browser, expo-image-manipulator resamples pixel by pixel in JavaScript, which would freeze the page. */
  async scaleImage(uri, { longestSidePx, format, quality }) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const { width, height } = scaledSize(image, longestSidePx);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // What is transparent would turn black in a JPEG.
    context.fillStyle = format === 'jpeg' ? 'white' : 'transparent';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },

  openInTab: (uri) => void window.open(uri, '_blank', 'noopener'),
};
