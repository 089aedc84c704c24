import { Paths } from 'expo-file-system';
import { assert, asyncProperty, integer, uint8Array } from 'fast-check';

import { provided } from '../../__tests__/support/legacyFileSystem';
import { emptyAppFolders, putFile, textAt } from '../../__tests__/support/phone';
import { expoFiles as files } from '../fileStore';

jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../__tests__/support/legacyFileSystem'),
);

const put = (path, text) => putFile(files.uriOf(path), text);
const read = (path) => textAt(files.uriOf(path));

beforeEach(emptyAppFolders);

describe("the phone's files", () => {
  it.each([
    ['documents/evidence/a.jpg', 'file:///mock/document/evidence/a.jpg'],
    ['cache/scratch/é #1.pdf', 'file:///mock/cache/scratch/%C3%A9%20%231.pdf'],
  ])('finds %s at %s', (path, uri) => {
    expect(files.uriOf(path)).toBe(uri);
  });

  it('refuses a path that climbs out of its folder', async () => {
    await expect(files.remove('documents/evidence/../SQLite')).rejects.toThrow('leads out');
  });

  describe.each([
    ['copy', (to) => files.copy('cache/source', to)],
    ['move', (to) => files.move('cache/source', to)],
    ['copyIn from a path', (to) => files.copyIn(files.uriOf('cache/source'), to)],
    ['copyIn from an Android app', (to) => files.copyIn('content://mail/1', to)],
    ['writeBytes', (to) => files.writeBytes(to, Buffer.from('new'))],
  ])('%s', (_, write) => {
    beforeEach(() => {
      put('cache/source', 'new');
      provided.set('content://mail/1', 'new');
    });

    it('makes missing folders', async () => {
      await write('documents/a/b/target');

      expect(read('documents/a/b/target')).toBe('new');
    });

    it('replaces a file that is in the way', async () => {
      put('documents/target', 'older and longer');

      await write('documents/target');

      expect(read('documents/target')).toBe('new');
    });
  });

  it('leaves nothing where a moved file was', async () => {
    put('cache/source', 'new');

    await files.move('cache/source', 'documents/target');

    expect(await files.exists('cache/source')).toBe(false);
  });

  it('removes a folder with all it holds', async () => {
    put('cache/scratch/draft/photo', 'photo');

    await files.remove('cache/scratch');

    expect(read('cache/scratch/draft/photo')).toBeNull();
  });

  it('removes what is not there without complaint', async () => {
    await expect(files.remove('cache/nothing')).resolves.toBeUndefined();
  });

  it('lists what lies directly in a folder', async () => {
    put('documents/evidence/é 1.jpg', 'photo');
    put('documents/evidence/inner/b.jpg', 'photo');

    const paths = await files.list('documents/evidence');

    expect(paths.sort()).toEqual(['documents/evidence/inner', 'documents/evidence/é 1.jpg']);
  });

  it('lists a missing folder as empty', async () => {
    expect(await files.list('documents/reports')).toEqual([]);
  });

  it('does not take a missing file for an empty one', async () => {
    await expect(files.size('documents/nothing')).rejects.toThrow('There is no file');
  });

  it('gives the bytes that are there when a range runs past the end', async () => {
    await files.writeBytes('cache/a', Uint8Array.of(1, 2, 3, 4));

    expect([...(await files.readBytes('cache/a', { offset: 2, length: 9 }))]).toEqual([3, 4]);
  });

  it('lets a waiting tap through before it reads a range', async () => {
    put('cache/a', 'backup');
    const tap = jest.fn();
    setTimeout(tap, 0);

    await files.readBytes('cache/a', { offset: 0, length: 3 });

    expect(tap).toHaveBeenCalled();
  });

  it('appends text as UTF-8', async () => {
    await files.appendText('cache/new/a', '49,99 €');
    await files.appendText('cache/new/a', ' 返金');

    expect(read('cache/new/a')).toBe('49,99 € 返金');
  });

  it('refuses to append to a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(100);

    await expect(files.appendText('cache/a', 'more')).rejects.toThrow('The disk is full.');
  });

  it('rebuilds any file from ranges of its base64', async () => {
    await assert(
      asyncProperty(
        uint8Array({ minLength: 1 }),
        integer({ min: 1, max: 9 }),
        async (bytes, length) => {
          await files.writeBytes('cache/source', bytes);
          await files.remove('cache/target');

          for (let offset = 0; offset < bytes.length; offset += length) {
            const base64 = await files.readBase64('cache/source', { offset, length });
            await files.appendBase64('cache/target', base64);
          }

          expect([...(await files.readBytes('cache/target'))]).toEqual([...bytes]);
        },
      ),
    );
  });
});

describe('releasing a picked file', () => {
  it.each([
    ['cache/scratch/arrivals/a', false],
    ['documents/evidence/a.jpg', true],
  ])('at %s leaves it there: %s', async (path, isLeft) => {
    await files.release(put(path, 'proof'));

    expect(await files.exists(path)).toBe(isLeft);
  });
});
