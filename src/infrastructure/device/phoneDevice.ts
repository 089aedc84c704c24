import type { Device } from '@/core/interfaces/Device';

import { pickAnyFile, pickDocuments } from './capture/documentPicker';
import { pickPhotos, takePhoto } from './capture/imagePicker';
import { phoneInbox } from './capture/inbox';
import { expoClipboard } from './clipboard';
import { expoCrypto } from './crypto';
import { expoFiles } from './files/fileStore';
import { expoImages } from './imaging/images';
import { mlKitRecognizer } from './imaging/recognizer';
import { createExpoNotifications } from './notifications/notifications';
import { expoPrinter } from './printer';
import { expoSecurity } from './security';
import { phoneSharing } from './sharing/sharing';
import { openDatabase } from './sqlite';
import { phoneSystem } from './system';

export const phoneDevice: Device = {
  openDatabase,
  clipboard: expoClipboard,
  crypto: expoCrypto,
  files: expoFiles,
  images: expoImages,
  inbox: phoneInbox,
  notifications: createExpoNotifications(),
  pickers: { takePhoto, pickPhotos, pickDocuments, pickAnyFile },
  printer: expoPrinter,
  recognizer: mlKitRecognizer,
  security: expoSecurity,
  sharing: phoneSharing,
  system: phoneSystem,
};
