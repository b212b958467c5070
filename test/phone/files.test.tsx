import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import {
  moveAppToForeground,
  openLink,
  pressControl,
  salesApi,
  screenPaths,
  services,
  setUpSignedInApp,
  startApp,
} from './app';
import { network } from './mocks/networking';
import { permissions, writeCacheFile } from './mocks/system';

setUpSignedInApp();

const mockPickerResult = (picker, asset: object) => picker.mockResolvedValueOnce({ canceled: false, assets: [asset] });

const downloadBytes = async (path: string) =>
  Buffer.from((await salesApi.get(path, { responseType: 'arraybuffer' })).data);

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { name: file.name, mime: options?.mimeType, bytes: Buffer.from(file.bytesSync()) };
}

async function openProjectFiles() {
  await openLink(screenPaths.Project);
  await pressControl(/^Files/, 'tab');
}

describe('picking files', () => {
  test('a photo taken offline is uploaded after a restart with a cleared cache directory', async () => {
    const bytes = Buffer.from([0xff, 0xd8, 0xff, 0, 13, 10, ...Buffer.from(Platform.OS)]);
    const uri = writeCacheFile('3f2a.jpg', bytes);
    mockPickerResult(launchCameraAsync, { uri });
    await openProjectFiles();
    network.isOffline = true;
    await pressControl('Take photo');
    await screen.findByLabelText(/^[\d-]+ [\d.]+\.jpg, /);

    screen.unmount();
    new File(uri).delete();
    network.isOffline = false;
    startApp();
    const photo = await waitFor(async () => {
      const record = (await salesApi.get('/files')).data.items.find(({ sizeBytes }) => sizeBytes === bytes.length);
      expect(record).toMatchObject({ mime: 'image/jpeg', hasThumbnail: true });
      return record;
    });
    expect(await downloadBytes(`/files/${photo.id}`)).toEqual(bytes);
  });

  test('a HEIC photo transcoded by the picker gets the name, type and size of the JPEG', async () => {
    const uri = writeCacheFile('9c.jpeg', 'jpeg');
    mockPickerResult(launchImageLibraryAsync, { uri, fileName: 'IMG_1.HEIC', mimeType: 'image/heic', fileSize: 99 });
    expect(await services.pickFiles('photos', { multiple: true })).toEqual([
      { uri, name: 'IMG_1.jpg', mime: 'image/jpeg', sizeBytes: 4 },
    ]);
  });

  test('a 30 MB document is refused when the picker reports no size', async () => {
    const uri = writeCacheFile('plan.pdf', new Uint8Array(30 * 1024 * 1024));
    mockPickerResult(getDocumentAsync, { name: 'plan.pdf', uri });
    await openProjectFiles();
    await pressControl('Add document');
    await screen.findByText(/plan\.pdf is 30\sMB\. A file can be 25\sMB at most\./);
    await pressControl('Close');
    expect(screen.queryByText(/plan\.pdf/)).toBeNull();
  });
});

describe('camera and photo permissions', () => {
  test('denying the prompt hides the camera button', async () => {
    permissions.camera.reset({ promptResult: 'denied' });
    await openProjectFiles();
    await pressControl('Take photo');
    await screen.findByText('Allow in settings');
    expect(screen.queryByText('Take photo')).toBeNull();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a denied permission links to the system settings', async () => {
    permissions.photos.reset({ status: 'denied', canAskAgain: false });
    await openProjectFiles();
    await pressControl('Allow in settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('granting a permission in the system settings restores its button', async () => {
    permissions.photos.reset({ status: 'denied', canAskAgain: false });
    await openProjectFiles();
    await waitFor(() => expect(screen.queryByText('Add photos')).toBeNull());
    permissions.photos.reset({ status: 'granted' });
    await moveAppToForeground();
    expect(screen.getByText('Add photos')).toBeOnTheScreen();
  });

  test('an expired one-time permission does not count as denied', async () => {
    permissions.photos.reset({ status: 'denied', canAskAgain: true });
    expect(await services.deniedSources()).not.toContain('photos');
  });
});

describe('sharing', () => {
  test('a photo from the server is downloaded and shared unchanged', async () => {
    await openLink(screenPaths.File);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Open or share' })).toBeEnabled());
    await pressControl('Open or share');
    const { bytes, mime } = await waitForSharedFile();
    expect(mime).toBe('image/jpeg');
    expect(bytes.equals(await downloadBytes(`/${screenPaths.File}`))).toBe(true);
  });

  test('a file name with invalid characters is sanitized', async () => {
    await services.shareFile({ uri: writeCacheFile('a', 'a'), name: '../Süd 50% [a^b].pdf', mime: 'application/pdf' });
    expect((await waitForSharedFile()).name).toBe('__Süd 50_ _a_b_.pdf');
  });

  test('a previewed quote is printed to an A4 PDF offline and shared under its number', async () => {
    const { id, number } = (await salesApi.get(`/quotes/${screenPaths.Quote.split('/')[1]}`)).data;
    network.isOffline = true;
    await openLink(`preview-quote/${id}`);
    const { html } = (await screen.findByTestId('web-view')).props.source;
    expect(html).toContain(number);

    await pressControl('Draft PDF');
    expect(await waitForSharedFile()).toEqual({
      name: `${number}.pdf`,
      mime: 'application/pdf',
      bytes: Buffer.from('%PDF printed'),
    });
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html, width: 595, height: 842 }));
  });
});
