import { randomBytes } from 'node:crypto';

import canonicalize from 'canonicalize';
import * as fc from 'fast-check';

import { CHUNK_BYTES } from '@/core/logic/backup/format';
import { inDocuments } from '@/core/logic/paths';
import { MAX_TEXT_LENGTH } from '@/core/models/Evidence';
import { anyPhoneContents } from 'test/arbitraries';
import { aCase, anEmail, anEvent } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { aFullPhone, backupOf, everythingOn, restore } from './backupKit';

async function aPhoneHolding({ setup, files }) {
  const phone = await TestPhone.create(setup);
  for (const { filePath, bytes } of files) {
    await phone.device.files.writeBytes(inDocuments(filePath), bytes);
  }
  return phone;
}

async function expectExactRestore(old: TestPhone, resave = (backup: string) => backup) {
  const fresh = await TestPhone.create();
  await restore(fresh, resave(await backupOf(old)), 'replace');
  expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCharacter(character: string) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

describe('export, then import', () => {
  it('restores any data exactly with Replace', async () => {
    await fc.assert(
      fc.asyncProperty(anyPhoneContents, async (contents) => {
        await expectExactRestore(await aPhoneHolding(contents));
      }),
      { numRuns: 40 },
    );
  });

  it('adds nothing with a second Merge of any data', async () => {
    await fc.assert(
      fc.asyncProperty(anyPhoneContents, async (contents) => {
        const backup = await backupOf(await aPhoneHolding(contents));
        const phone = await aFullPhone();
        await restore(phone, backup, 'merge');
        const afterFirst = await everythingOn(phone);

        const outcome = await restore(phone, backup, 'merge');

        expect(outcome).toMatchObject({ addedRecords: 0 });
        expect(await everythingOn(phone)).toEqual(afterFirst);
      }),
      { numRuns: 20 },
    );
  });

  it.each([CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES + 2])(
    'restores a file of %i bytes',
    async (sizeBytes) => {
      const phone = await TestPhone.create({ cases: [aCase()] });
      await phone.storeFile(randomBytes(sizeBytes));

      await expectExactRestore(phone);
    },
  );

  it.each(['返', '\u0001', 'é\uFEFFab'])('restores the longest text made of %j', async (unit) => {
    const text = unit.repeat(MAX_TEXT_LENGTH / unit.length);
    const evidence = [anEmail({ text, ocrText: text })];

    await expectExactRestore(await TestPhone.create({ cases: [aCase()], evidence }));
  });

  it('restores hundreds of rows in their order', async () => {
    const events = Array.from({ length: 400 }, () => anEvent({ text: 'Called. '.repeat(200) }));

    await expectExactRestore(await TestPhone.create({ cases: [aCase()], events }));
  });

  it.each([
    ['pretty-printed', (backup) => JSON.stringify(JSON.parse(backup), null, 2)],
    ['minified', (backup) => JSON.stringify(JSON.parse(backup))],
    ['with sorted keys', (backup) => canonicalize(JSON.parse(backup))],
    ['with reversed keys', (backup) => JSON.stringify(JSON.parse(backup), reverseKeys)],
    ['with CRLF', (backup) => backup.replaceAll('\n', '\r\n')],
    ['with a BOM', (backup) => `\uFEFF${backup}`],
    ['in ASCII', (backup) => backup.replace(/[^\n -~]|[+/]/g, escapeCharacter)],
  ])('restores the same from a backup saved again %s', async (_, resave) => {
    await expectExactRestore(await aFullPhone(), resave);
  });
});
