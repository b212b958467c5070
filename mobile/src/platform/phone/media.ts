import dayjs from 'dayjs';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { scaledSize, type MediaServices, type MediaSource } from '../../services/media';
import type { LocalFile } from '../../sync/Editor';
import { pickDocuments, pickedPhotos } from '../pickers';

const photoOptions: ImagePicker.ImagePickerOptions = {
  quality: 0.8,
  // iPhones keep photos as HEIC, which most browsers cannot show.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The camera names a photo with a random id. */
const dated = (photo: LocalFile): LocalFile => ({ ...photo, name: `${dayjs().format('YYYY-MM-DD HH.mm.ss')}.jpg` });

/** Android transcodes HEIC to JPEG, but reports the original `fileName` and `mimeType`. */
const correctJpegMetadata = (photo: LocalFile): LocalFile =>
  photo.uri.endsWith('.jpeg') ? { ...photo, mime: 'image/jpeg', name: photo.name.replace(/(\.\w+)?$/, '.jpg') } : photo;

const deniedSinceLaunch = new Set<MediaSource>();

async function requestPermission(source: MediaSource, request: () => Promise<{ granted: boolean }>): Promise<boolean> {
  const { granted } = await request();
  if (!granted) deniedSinceLaunch.add(source);
  return granted;
}

const pickers: Record<MediaSource, (multiple: boolean) => Promise<LocalFile[]>> = {
  async camera() {
    if (!(await requestPermission('camera', ImagePicker.requestCameraPermissionsAsync))) return [];
    return pickedPhotos(await ImagePicker.launchCameraAsync(photoOptions)).map(dated);
  },
  async photos(allowsMultipleSelection) {
    if (!(await requestPermission('photos', ImagePicker.requestMediaLibraryPermissionsAsync))) return [];
    return pickedPhotos(await ImagePicker.launchImageLibraryAsync({ ...photoOptions, allowsMultipleSelection })).map(
      correctJpegMetadata,
    );
  },
  documents: (multiple) => pickDocuments('*/*', multiple),
};

export const mediaServices: MediaServices = {
  /** A picker may report no size, or the size from before it compressed the photo. */
  pickFiles: async (source, { multiple }) =>
    (await pickers[source](multiple)).map((file) => ({ ...file, sizeBytes: new File(file.uri).size })),

  async deniedSources() {
    const permissions = {
      camera: await ImagePicker.getCameraPermissionsAsync(),
      photos: await ImagePicker.getMediaLibraryPermissionsAsync(),
    };
    // Android reports an expired one-time permission as denied with `canAskAgain`. That source stays available.
    return (['camera', 'photos'] as const).filter((source) => {
      const { granted, canAskAgain } = permissions[source];
      return !granted && (!canAskAgain || deniedSinceLaunch.has(source));
    });
  },

  async scaleImage(source, { longestSidePx, format, quality }) {
    const context = ImageManipulator.manipulate(source);
    const original = await context.renderAsync();
    const scaled = await context.resize(scaledSize(original, longestSidePx)).renderAsync();
    const { uri } = await scaled.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    // A decoded photo holds about 50 MB, too much to leave to the garbage collector in a batch.
    for (const held of [context, original, scaled]) held.release();
    return { uri, sizeBytes: new File(uri).size };
  },
};
