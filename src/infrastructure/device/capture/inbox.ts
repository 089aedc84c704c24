// The library's "resolved" payloads and its hook download shared links, so neither is used.
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Linking } from 'react-native';

import type { Delivery, Inbox, PickedFile } from '@/core/interfaces/Capture';
import { createQueue } from '@/core/logic/queue';
import { isShareLink } from '@/core/logic/shareLink';

import { takeStrandedPhotos } from './imagePicker';
import { receiveSharedFile } from './sharedFile';

// Android labels a text file as text, and gives its address in place of its words.
function isText({ shareType, value }: SharePayload): boolean {
  return (shareType === 'text' || shareType === 'url') && !value.startsWith('content://');
}

async function takeShared(): Promise<Delivery> {
  const payloads = getSharedPayloads();
  const files: PickedFile[] = [];
  const texts: string[] = [];
  for (const payload of payloads) {
    if (isText(payload)) texts.push(payload.value);
    else files.push(await receiveSharedFile(payload.value));
  }
  // Clearing also deletes the share extension's files, even those of a share still on its way.
  if (payloads.length > 0) clearSharedPayloads();
  return { files, texts };
}

async function takeEverything(): Promise<Delivery> {
  const photos = await takeStrandedPhotos();
  const { files, texts } = await takeShared();
  return { files: [...photos, ...files], texts };
}

// A share both opens a link and brings the app forward, so two calls can overlap.
const enqueue = createQueue();

export const phoneInbox: Inbox = {
  take: () => enqueue(takeEverything),
  onShare(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isShareLink(url)) listener();
    });
    return () => subscription.remove();
  },
};
