import { Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { codedError, emptyAppFolders, putFile, textAt } from '../../__tests__/support/phone';
import { expoFiles } from '../../files/fileStore';
import { pickPhotos, takePhoto, takeStrandedPhotos } from '../imagePicker';

jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../__tests__/support/legacyFileSystem'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

function answerWithPhoto(launch, details = {}) {
  const uri = putFile(expoFiles.uriOf('cache/ImagePicker/9F2C.jpeg'), 'photo');
  const asset = { uri, fileName: 'IMG_0412.HEIC', fileSize: 5, exif: null, ...details };
  jest.mocked(launch).mockResolvedValueOnce({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
  emptyAppFolders();
});

describe('the camera', () => {
  it('gives a photo without the name that the library made up', async () => {
    answerWithPhoto(launchCameraAsync);

    expect(await takePhoto()).toMatchObject({
      status: 'taken',
      file: { name: null, sizeBytes: 5 },
    });
  });

  it('reports that the user backed out', async () => {
    expect(await takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a refused permission', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });

    expect(await takePhoto()).toEqual({ status: 'denied' });
  });

  it("reports an old Android's refused storage permission", async () => {
    jest
      .mocked(launchCameraAsync)
      .mockRejectedValueOnce(codedError('ERR_USER_REJECTED_PERMISSIONS'));

    expect(await takePhoto()).toEqual({ status: 'denied' });
  });

  it('passes any other failure on', async () => {
    jest.mocked(launchCameraAsync).mockRejectedValueOnce(new Error('No camera app'));

    await expect(takePhoto()).rejects.toThrow('No camera app');
  });
});

describe('the photo library', () => {
  it('gives the bytes that were picked', async () => {
    answerWithPhoto(launchImageLibraryAsync);

    const [photo] = await pickPhotos(5);

    expect(textAt(photo.uri)).toBe('photo');
  });

  it('keeps copies only in the folder that every launch empties', async () => {
    putFile(expoFiles.uriOf('cache/ImagePicker/left-by-a-kill.jpeg'), 'photo');
    answerWithPhoto(launchImageLibraryAsync);

    await pickPhotos(5);

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['scratch']);
  });

  it.each([
    [{ DateTimeOriginal: '2026:12:02 23:59:00' }, '2026-12-02'],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{ DateTimeOriginal: '2026:02:30 10:00:00' }, null],
    [{}, null],
    [null, null],
  ])('reads the metadata %j as taken on %s', async (exif, takenOn) => {
    answerWithPhoto(launchImageLibraryAsync, { exif });

    expect(await pickPhotos(5)).toMatchObject([{ takenOn }]);
  });

  it.each([
    [7, 7],
    [200, 100],
  ])('with room for %i photos lets the user pick %i', async (room, selectionLimit) => {
    await pickPhotos(room);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit }),
    );
  });

  it('does not open when there is no room', async () => {
    await pickPhotos(0);

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('gives no files when the user backs out', async () => {
    expect(await pickPhotos(5)).toEqual([]);
  });
});

describe("a file in the library's folder", () => {
  const leaveFile = (text) => putFile(expoFiles.uriOf('cache/ImagePicker/7A.jpeg'), text);

  it('is recovered as a photo that a killed app never received', async () => {
    leaveFile('photo');

    const [photo] = await takeStrandedPhotos();

    expect(textAt(photo.uri)).toBe('photo');
  });

  it('is no photo when the camera wrote nothing to it', async () => {
    leaveFile('');

    expect(await takeStrandedPhotos()).toEqual([]);
  });

  it('is left to a pick that is still under way', async () => {
    let stranded;
    jest.mocked(launchCameraAsync).mockImplementationOnce(async () => {
      const uri = leaveFile('photo');
      stranded = await takeStrandedPhotos();
      return { canceled: false, assets: [{ uri }] };
    });

    await takePhoto();

    expect(stranded).toEqual([]);
  });
});
