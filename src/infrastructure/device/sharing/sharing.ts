import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { AppPath } from '@/core/interfaces/FileStore';
import type { Sharing } from '@/core/interfaces/Sharing';

import { hasCode } from '../errorCode';
import { fileAt, uriOf } from '../files/appFolders';

import { saveToFolder } from './saveToFolder';

const PDF = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(path: AppPath, mimeType: string): Promise<void> {
  try {
    await shareAsync(uriOf(path), { mimeType });
  } catch (fault) {
    // After a double tap on Android, the sheet that the user wants is already open.
    if (!hasCode(fault, 'ERR_SHARING_IN_PROGRESS')) throw fault;
  }
}

async function viewPdf(path: AppPath): Promise<'opened' | 'noViewer'> {
  // iOS lists its viewers in the share sheet. Android's sheet only sends.
  if (Platform.OS === 'ios') {
    await shareFile(path, PDF);
    return 'opened';
  }

  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: fileAt(path).contentUri,
      type: PDF,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (fault) {
    if (String(fault).includes('ActivityNotFoundException')) return 'noViewer';
    if (!hasCode(fault, 'E_ACTIVITY_ALREADY_STARTED')) throw fault;
  }
  return 'opened';
}

export const phoneSharing: Sharing = {
  shareFile,
  viewPdf,
  saveToFolder,

  async shareText(text) {
    await Share.share({ message: text });
  },
};
