import { inDocuments } from '@/core/logic/paths';
import { aCase, anEmail, anotherCase, CASE_ID, sha256Of } from 'test/builders';
import { jpegShowing, PDF_START, RECEIPT } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { ensureImageCopy } from '../../files/imageCopies';
import { sweepOrphans } from '../../files/sweepOrphans';
import { launch } from '../../launch';
import { addFiles } from '../addFiles';
import { addText } from '../addText';
import { deleteEvidence } from '../deleteEvidence';
import { shareEvidence, shareOriginal } from '../shareEvidence';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create({ cases: [aCase()] });
});

async function add(bytes, hints = {}, caseId = CASE_ID) {
  const picked = { ...phone.device.files.outside('proof.jpg', bytes), ...hints };
  const [outcome] = await addFiles(phone.services, { caseId }, [picked]);
  await phone.ocrSettled();
  return outcome;
}

async function everythingKept() {
  const { files } = phone.device;
  return [
    ...(await phone.rows('evidence')),
    ...(await phone.rows('events')),
    ...files.under('documents'),
    ...files.under('cache'),
  ];
}

describe('adding a file', () => {
  it('keeps its bytes, and their hash', async () => {
    await add(RECEIPT);

    const [{ filePath, sha256 }] = await phone.rows('evidence');
    expect(await phone.device.files.readBytes(inDocuments(filePath))).toEqual(RECEIPT);
    expect(sha256).toBe(sha256Of(RECEIPT));
  });

  it.each([
    ['application/pdf', PDF_START],
    ['image/png', '\x89PNG\r\n\x1a\n....'],
    ['image/webp', 'RIFF....WEBPVP8 '],
    ['image/heic', '\0\0\0\x18ftypheic\0\0\0\0'],
  ])('takes it for %s by its bytes, whatever its name', async (mimeType, start) => {
    await add(Buffer.from(start, 'latin1'));

    expect(await phone.rows('evidence')).toMatchObject([{ mimeType }]);
  });

  it('dates a photo by when it was taken', async () => {
    await add(RECEIPT, { takenOn: '2026-10-28' });

    expect(await phone.rows('evidence')).toMatchObject([{ date: '2026-10-28' }]);
  });

  it('never builds a path from its name', async () => {
    await add(RECEIPT, { name: '../../SQLite/claimfolio.db' });

    expect(phone.device.files.under('documents')).toEqual([
      expect.stringMatching(/^documents\/evidence\/[\da-f-]+\.jpg$/),
    ]);
  });

  it.each([
    ['is empty.', ''],
    ['is not a PDF or a JPEG, PNG, HEIC or WebP image.', 'GIF89a'],
    ['is larger than 25 MB.', PDF_START.padEnd(25 * 1024 * 1024 + 1)],
  ])('refuses by name one that %s', async (reason, bytes) => {
    expect(await add(bytes, { sizeBytes: null })).toEqual({
      status: 'refused',
      message: `“proof.jpg” ${reason}`,
    });
  });

  it('refuses a huge one without copying it', async () => {
    const copyIn = jest.spyOn(phone.device.files, 'copyIn');

    await add(RECEIPT, { sizeBytes: 2 ** 32 });

    expect(copyIn).not.toHaveBeenCalled();
  });

  it('keeps nothing of a refused one', async () => {
    await add('GIF89a');

    expect(await everythingKept()).toEqual([]);
  });

  it('does not store twice what the case already holds', async () => {
    await add(RECEIPT);

    expect(await add(RECEIPT)).toMatchObject({ message: '“proof.jpg” is already in this case.' });
    expect(phone.device.files.under('documents')).toHaveLength(1);
  });

  it('lets another case hold the same file', async () => {
    const other = anotherCase();
    phone = await TestPhone.create({ cases: [aCase(), other] });
    await add(RECEIPT);

    expect(await add(RECEIPT, {}, other.id)).toEqual({ status: 'added' });
  });

  it('stops at 200 items', async () => {
    phone = await TestPhone.create({
      cases: [aCase()],
      evidence: Array.from({ length: 199 }, () => anEmail()),
    });

    const outcomes = [await add(jpegShowing('200')), await add(jpegShowing('201'))];

    expect(outcomes).toMatchObject([{ status: 'added' }, { status: 'refused' }]);
  });

  it.each(['copyIn', 'move'])('leaves no row and no file when %s fails', async (step) => {
    jest.spyOn(phone.device.files, step).mockRejectedValue(new Error('Disk full'));

    await add(RECEIPT);

    expect(await everythingKept()).toEqual([]);
  });

  it('leaves no row and no file when its event cannot be written', async () => {
    await phone.device.database.exec(
      "CREATE TRIGGER noSpace BEFORE INSERT ON events BEGIN SELECT RAISE(ABORT, 'Disk full'); END",
    );

    await add(RECEIPT);

    expect(await everythingKept()).toEqual([]);
  });
});

describe('adding text', () => {
  it('hashes as UTF-8 exactly what it stores', async () => {
    const fields = {
      kind: 'email',
      caption: null,
      date: '2027-01-07',
      text: ' Żółć\0 東京\ud83d\n',
    };

    await addText(phone.services, { caseId: CASE_ID }, fields);

    expect(await phone.rows('evidence')).toMatchObject([
      { text: 'Żółć 東京', sha256: sha256Of('Żółć 東京') },
    ]);
  });
});

describe('sharing an image', () => {
  const WITHOUT_METADATA = jpegShowing('clean');

  it.each([
    ['the copy without metadata', shareEvidence, WITHOUT_METADATA],
    ['the original when asked for it', shareOriginal, RECEIPT],
  ])('sends %s', async (_what, share, bytes) => {
    const { images, files } = phone.device;
    images.writeJpeg.mockImplementation((_source, target) =>
      files.writeBytes(target, WITHOUT_METADATA),
    );

    await share(phone.services, await phone.storeFile(RECEIPT));

    expect(await phone.lastSharedFile()).toEqual(bytes);
  });
});

describe('clearing up', () => {
  it('keeps only the event of a deleted item', async () => {
    await add(RECEIPT);

    await deleteEvidence(phone.services, (await phone.rows('evidence'))[0]);

    expect(await everythingKept()).toMatchObject([{ type: 'evidenceAdded' }]);
  });

  it('drops the picker’s copy once the file is stored', async () => {
    const { uri } = phone.device.files.outside('proof.jpg', RECEIPT);

    await add(RECEIPT, { uri });

    expect(() => phone.device.files.at(uri)).toThrow('No such file');
  });

  it('keeps no copy that was being made when its item was deleted', async () => {
    const { files, images } = phone.device;
    const item = await phone.storeFile(RECEIPT);
    images.writeJpeg.mockImplementation(async (_source, target) => {
      await new Promise((resolve) => setImmediate(resolve));
      await files.writeBytes(target, RECEIPT);
    });

    await Promise.all([
      ensureImageCopy(phone.services, item, 'page'),
      deleteEvidence(phone.services, item),
    ]);

    expect(files.under('cache')).toEqual([]);
  });

  it('never sweeps a file whose row is about to be written', async () => {
    const { files } = phone.device;
    const move = files.move.bind(files);
    jest.spyOn(files, 'move').mockImplementationOnce(async (from, to) => {
      await move(from, to);
      void sweepOrphans(phone.services);
    });

    await add(RECEIPT);

    expect(files.under('documents')).toHaveLength(1);
  });

  it('sweeps at launch the files that a kill left without a row', async () => {
    const { files } = phone.device;
    const kept = await phone.storeFile(RECEIPT);
    for (const orphan of [
      'documents/evidence/a.jpg',
      'documents/reports/b.pdf',
      'cache/scratch/c',
    ]) {
      await files.writeBytes(orphan, RECEIPT);
    }

    await launch(phone.services);

    expect([...files.under('documents'), ...files.under('cache')]).toEqual([
      inDocuments(kept.filePath),
    ]);
  });
});
