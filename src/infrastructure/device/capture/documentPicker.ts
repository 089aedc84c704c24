import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';

import type { PickedFile } from '@/core/interfaces/Capture';

import { adoptCopy } from './arrivals';

async function pick(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // Android would copy on the main thread before any size check, and iOS hands over a copy anyway.
  const result = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  if (result.canceled) return [];

  return Promise.all(
    result.assets.map(async ({ uri, name, size }) => ({
      uri: await adoptCopy(uri),
      name,
      sizeBytes: size ?? null,
      takenOn: null,
    })),
  );
}

export function pickDocuments(): Promise<PickedFile[]> {
  return pick({ type: ['application/pdf', 'image/*'], multiple: true });
}

export async function pickAnyFile(): Promise<PickedFile | null> {
  const [file] = await pick({ type: '*/*' });
  return file ?? null;
}
