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

/** Android turns a HEIC photo into a JPEG, but still reports the name and type that it had. */
const asConverted = (photo: LocalFile): LocalFile =>
  photo.uri.endsWith('.jpeg') ? { ...photo, mime: 'image/jpeg', name: photo.name.replace(/(\.\w+)?$/, '.jpg') } : photo;

const pickers: Record<MediaSource, (multiple: boolean) => Promise<LocalFile[]>> = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? pickedPhotos(await ImagePicker.launchCameraAsync(photoOptions)).map(dated) : [];
  },
  async photos(allowsMultipleSelection) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) return [];
    return pickedPhotos(await ImagePicker.launchImageLibraryAsync({ ...photoOptions, allowsMultipleSelection })).map(
      asConverted,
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
    return (['camera', 'photos'] as const).filter(
      (source) => permissions[source].status === ImagePicker.PermissionStatus.DENIED,
    );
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
