import { Directory, File } from 'expo-file-system';

import { codedError, emptyFolder, putFile, textAt } from '../../__tests__/support/phone';
import { uriOf } from '../../files/appFolders';
import { saveToFolder } from '../saveToFolder';

const BACKUP = 'cache/scratch/Backup.json';
const FOLDER = 'file:///mock/drive';

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

function folderContents() {
  const entries = new Directory(FOLDER).list();
  return Object.fromEntries(entries.map(({ name, uri }) => [name, textAt(uri)]));
}

function fillUpHalfway() {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function () {
    putFile(`${FOLDER}/${this.name}`, 'to');
    throw new Error('No space left on device');
  });
}

beforeEach(() => {
  putFile(uriOf(BACKUP), 'today');
  pickDirectory.mockResolvedValue(emptyFolder(FOLDER));
});

describe('saving to a folder', () => {
  it('copies the file under its name', async () => {
    await saveToFolder(BACKUP);

    expect(folderContents()).toEqual({ 'Backup.json': 'today' });
  });

  it('numbers the copy when its name is taken', async () => {
    putFile(`${FOLDER}/Backup.json`, 'first');
    putFile(`${FOLDER}/Backup-2.json`, 'second');

    await saveToFolder(BACKUP);

    expect(folderContents()).toEqual({
      'Backup.json': 'first',
      'Backup-2.json': 'second',
      'Backup-3.json': 'today',
    });
  });

  it('numbers the copy when only the drive knows that its name is taken', async () => {
    jest
      .spyOn(File.prototype, 'copy')
      .mockRejectedValueOnce(codedError('ERR_DESTINATION_ALREADY_EXISTS'));

    await saveToFolder(BACKUP);

    expect(folderContents()).toEqual({ 'Backup-2.json': 'today' });
  });

  it('leaves the source under its own name, to be shared as well', async () => {
    putFile(`${FOLDER}/Backup.json`, 'first');

    await saveToFolder(BACKUP);

    expect(textAt(uriOf(BACKUP))).toBe('today');
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'reads %s as cancelled',
    async (code) => {
      pickDirectory.mockRejectedValueOnce(codedError(code));

      expect(await saveToFolder(BACKUP)).toBe('cancelled');
    },
  );

  it('fails when the copy breaks off', async () => {
    fillUpHalfway();

    await expect(saveToFolder(BACKUP)).rejects.toThrow('No space left');
  });

  it('removes a broken copy and nothing else', async () => {
    putFile(`${FOLDER}/Backup.json`, 'first');
    fillUpHalfway();

    await Promise.allSettled([saveToFolder(BACKUP)]);

    expect(folderContents()).toEqual({ 'Backup.json': 'first' });
  });
});
