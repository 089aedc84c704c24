import { createStore, del, entries, set } from 'idb-keyval';

import type { AppPath, ByteRange, FileStore } from '@/core/interfaces/FileStore';

const store = createStore('claimfolio-files', 'files');

/** Files as blobs in IndexedDB, so that they survive a reload. */
export class BrowserFiles implements FileStore {
  private readonly urls = new WeakMap<Blob, string>();

  private constructor(private readonly blobs: Map<AppPath, Blob>) {}

  static async open(): Promise<BrowserFiles> {
    return new BrowserFiles(new Map(await entries<AppPath, Blob>(store)));
  }

  blob(path: AppPath, range?: ByteRange): Blob {
    const blob = this.blobs.get(path);
    if (!blob) throw new Error(`No such file: ${path}`);
    return range ? blob.slice(range.offset, range.offset + range.length) : blob;
  }

  async put(path: AppPath, blob: Blob): Promise<void> {
    // Scratch files do not outlive a launch, and a backup is appended to far too often to store.
    if (!path.startsWith('cache/scratch/')) await set(path, blob, store);
    this.blobs.set(path, blob);
  }

  uriOf(path: AppPath): string {
    const blob = this.blob(path);
    const url = this.urls.get(blob) ?? URL.createObjectURL(blob);
    this.urls.set(blob, url);
    return url;
  }

  async copyIn(uri: string, to: AppPath): Promise<void> {
    const response = await fetch(uri);
    await this.put(to, new Blob([await response.arrayBuffer()]));
  }

  async release(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  async copy(from: AppPath, to: AppPath): Promise<void> {
    await this.put(to, this.blob(from));
  }

  async move(from: AppPath, to: AppPath): Promise<void> {
    await this.copy(from, to);
    await this.remove(from);
  }

  async remove(path: AppPath): Promise<void> {
    for (const file of [path, ...this.under(path)]) {
      await del(file, store);
      this.blobs.delete(file);
    }
  }

  async exists(path: AppPath): Promise<boolean> {
    return this.blobs.has(path);
  }

  async size(path: AppPath): Promise<number> {
    return this.blob(path).size;
  }

  async list(folder: AppPath): Promise<AppPath[]> {
    const names = this.under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)].map((name): AppPath => `${folder}/${name}`);
  }

  async readBytes(path: AppPath, range?: ByteRange): Promise<Uint8Array> {
    return new Uint8Array(await this.blob(path, range).arrayBuffer());
  }

  readBase64(path: AppPath, range?: ByteRange): Promise<string> {
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(this.blob(path, range));
    });
  }

  writeBytes(path: AppPath, bytes: Uint8Array): Promise<void> {
    return this.put(path, new Blob([bytes.slice()]));
  }

  appendText(path: AppPath, text: string): Promise<void> {
    return this.append(path, text);
  }

  async appendBase64(path: AppPath, base64: string): Promise<void> {
    await this.append(
      path,
      Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
    );
  }

  async freeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  private append(path: AppPath, more: BlobPart): Promise<void> {
    return this.put(path, new Blob([this.blobs.get(path) ?? '', more]));
  }

  private under(folder: AppPath): AppPath[] {
    return [...this.blobs.keys()].filter((path) => path.startsWith(`${folder}/`));
  }
}
