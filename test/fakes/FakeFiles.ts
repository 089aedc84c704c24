import { randomUUID } from 'node:crypto';

import type { PickedFile } from '@/core/interfaces/Capture';
import type { AppPath, ByteRange, FileStore } from '@/core/interfaces/FileStore';

const APP_ROOT = 'file:///app/';

export class FakeFiles implements FileStore {
  free = Number.MAX_SAFE_INTEGER;
  private readonly contents = new Map<string, Buffer>();

  /** Puts a file outside the app, and describes it as a picker would. */
  outside(name: string | null, bytes: Uint8Array | string): PickedFile {
    const uri = `content://outside/${randomUUID()}`;
    const content = Buffer.from(bytes);
    this.contents.set(uri, content);
    return { uri, name, sizeBytes: content.length, takenOn: null };
  }

  /** Every file under a folder, however deep. */
  under(folder: string): string[] {
    return [...this.contents.keys()]
      .filter((uri) => uri.startsWith(`${APP_ROOT}${folder}/`))
      .map((uri) => uri.slice(APP_ROOT.length));
  }

  at(uri: string): Buffer {
    const content = this.contents.get(uri);
    if (!content) throw new Error(`No such file: ${uri}`);
    return content;
  }

  uriOf(path: string): string {
    return APP_ROOT + path;
  }

  async copyIn(uri: string, to: AppPath): Promise<void> {
    this.put(to, this.at(uri));
  }

  async release(uri: string): Promise<void> {
    this.contents.delete(uri);
  }

  async copy(from: AppPath, to: AppPath): Promise<void> {
    this.put(to, this.read(from));
  }

  async move(from: AppPath, to: AppPath): Promise<void> {
    this.put(to, this.read(from));
    this.contents.delete(this.uriOf(from));
  }

  async remove(path: AppPath): Promise<void> {
    for (const file of [path, ...this.under(path)]) this.contents.delete(this.uriOf(file));
  }

  async exists(path: AppPath): Promise<boolean> {
    return this.contents.has(this.uriOf(path));
  }

  async size(path: AppPath): Promise<number> {
    return this.read(path).length;
  }

  async list(folder: AppPath): Promise<AppPath[]> {
    const names = this.under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)].map((name): AppPath => `${folder}/${name}`);
  }

  async readBytes(path: AppPath, range?: ByteRange): Promise<Uint8Array> {
    return new Uint8Array(this.read(path, range));
  }

  async readBase64(path: AppPath, range?: ByteRange): Promise<string> {
    return this.read(path, range).toString('base64');
  }

  async writeBytes(path: AppPath, bytes: Uint8Array): Promise<void> {
    this.put(path, Buffer.from(bytes));
  }

  async appendText(path: AppPath, text: string): Promise<void> {
    this.append(path, Buffer.from(text));
  }

  async appendBase64(path: AppPath, base64: string): Promise<void> {
    this.append(path, Buffer.from(base64, 'base64'));
  }

  async freeBytes(): Promise<number> {
    return this.free;
  }

  /** Every write ends here, so a test that spies on it can fail any one of them. */
  put(path: AppPath, content: Buffer): void {
    this.contents.set(this.uriOf(path), content);
  }

  private read(path: AppPath, range?: ByteRange): Buffer {
    const content = this.at(this.uriOf(path));
    return range ? content.subarray(range.offset, range.offset + range.length) : content;
  }

  private append(path: AppPath, more: Buffer): void {
    const before = this.contents.get(this.uriOf(path)) ?? Buffer.alloc(0);
    this.put(path, Buffer.concat([before, more]));
  }
}
