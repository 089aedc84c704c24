import type { Inbox, Pickers } from './Capture';
import type { FileStore } from './FileStore';
import type { ImageTool, TextRecognizer } from './Imaging';
import type { Notifications } from './Notifications';
import type { Printer } from './Printer';
import type { Security } from './Security';
import type { Clipboard, Sharing } from './Sharing';
import type { SqlDriver } from './SqlDriver';
import type { Crypto, System } from './System';

/** Everything that the app needs from the phone. An entry point hands one to `App`. */
export interface Device {
  openDatabase(): Promise<SqlDriver>;
  clipboard: Clipboard;
  crypto: Crypto;
  files: FileStore;
  images: ImageTool;
  inbox: Inbox;
  notifications: Notifications;
  pickers: Pickers;
  printer: Printer;
  recognizer: TextRecognizer;
  security: Security;
  sharing: Sharing;
  system: System;
}
