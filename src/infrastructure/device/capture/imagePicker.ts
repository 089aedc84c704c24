import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { CameraOutcome, PickedFile } from '@/core/interfaces/Capture';
import { daySchema, type Day } from '@/core/models/fields';

import { hasCode } from '../errorCode';
import { expoFiles } from '../files/fileStore';
import { phoneSystem } from '../system';

import { adoptCopy } from './arrivals';

// With no editing and the default quality, a library photo arrives byte for byte.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

// Android's photo picker throws when it is asked to allow more.
const MAX_PHOTOS_AT_ONCE = 100;

const LIBRARY_FOLDER = 'cache/ImagePicker';

let isPicking = false;

/** EXIF writes "2026:12:02 18:04:00", and a camera whose clock was never set writes zeros. */
function dayTaken({ exif }: ImagePickerAsset): Day | null {
  const day = String(exif?.DateTimeOriginal).slice(0, 10).replaceAll(':', '-');
  return daySchema.safeParse(day).data ?? null;
}

async function collect(result: ImagePickerResult): Promise<PickedFile[]> {
  if (result.canceled) return [];

  const photos: PickedFile[] = [];
  for (const asset of result.assets) {
    photos.push({
      uri: await adoptCopy(asset.uri),
      name: asset.fileName ?? null,
      sizeBytes: asset.fileSize ?? null,
      takenOn: dayTaken(asset),
    });
  }
  await expoFiles.remove(LIBRARY_FOLDER).catch(phoneSystem.logFault);
  return photos;
}

async function pick(launch: () => Promise<ImagePickerResult>): Promise<PickedFile[]> {
  isPicking = true;
  try {
    return await collect(await launch());
  } finally {
    isPicking = false;
  }
}

export async function takePhoto(): Promise<CameraOutcome> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };

  try {
    const [photo] = await pick(() => launchCameraAsync(OPTIONS));
    return photo ? { status: 'taken', file: { ...photo, name: null } } : { status: 'cancelled' };
  } catch (fault) {
    // Android 7 to 9 also ask for storage as the camera opens.
    if (hasCode(fault, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw fault;
  }
}

export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  // To the library, a limit of 0 means no limit.
  if (limit < 1) return [];

  const selectionLimit = Math.min(limit, MAX_PHOTOS_AT_ONCE);
  return pick(() =>
    launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true, selectionLimit }),
  );
}

/** The library remembers nothing of a killed process, but the camera wrote into its folder. */
async function takeLeftBehind(): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const path of await expoFiles.list(LIBRARY_FOLDER)) {
    const sizeBytes = await expoFiles.size(path);
    const uri = await adoptCopy(expoFiles.uriOf(path));
    if (sizeBytes > 0) photos.push({ uri, name: null, sizeBytes, takenOn: null });
  }
  return photos;
}

/** What was taken or picked after Android had killed the app behind the camera or the picker. */
export async function takeStrandedPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  if (result === null) return isPicking ? [] : takeLeftBehind();
  if ('code' in result) throw new Error(result.message);

  const photos = await collect(result);
  return photos.map((photo) => ({ ...photo, name: null }));
}
