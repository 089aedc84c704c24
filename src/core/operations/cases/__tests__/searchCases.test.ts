import * as fc from 'fast-check';

import { aCase, anEmail, anotherCase, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { findEvidenceMatch } from '../findEvidenceMatch';
import { searchCases } from '../searchCases';
import { updateCase } from '../updateCase';

async function search(query, { claim = {}, evidence = [] }) {
  const { services } = await TestPhone.create({
    cases: [aCase(claim), anotherCase()],
    evidence: evidence.map(anEmail),
  });
  return [...(await searchCases(services, query))];
}

describe('searchCases', () => {
  it.each([
    ['ecran', 'Écran'],
    ['返金', '全額返金します'],
    ['4471', 'ORD-99-44718'],
    ['49.99', 'SUMME 49,99'],
    ['49,99', 'TOTAL 49.99'],
    ['1234.50', '$1,234.50'],
    ['МАГАЗИН', 'магазин'],
    ['strasse', 'Hauptstraße'],
    ['zolc', 'Żółć'],
    ['o’brien', "O'Brien"],
    ['100%', 'a 100% refund'],
  ])('finds with "%s" the text "%s"', async (query, text) => {
    expect(await search(query, { evidence: [{ text }] })).toEqual([CASE_ID]);
  });

  it.each(['title', 'company', 'reference', 'notes'])('looks in the case’s %s', async (field) => {
    expect(await search('zebra', { claim: { [field]: 'Zebra' } })).toEqual([CASE_ID]);
  });

  it.each(['caption', 'text', 'ocrText'])('looks in the evidence’s %s', async (field) => {
    expect(await search('zebra', { evidence: [{ [field]: 'Zebra' }] })).toEqual([CASE_ID]);
  });

  it('lets the words lie in different parts of a case', async () => {
    expect(
      await search('kettle lid leak', { evidence: [{ text: 'The lid' }, { text: 'A leak' }] }),
    ).toEqual([CASE_ID]);
  });

  it('needs every word in the one case', async () => {
    expect(await search('kettle parcel', {})).toEqual([]);
  });

  it.each(['%', '_', '"', "' OR 1=1 --"])('takes %s as ordinary characters', async (query) => {
    expect(await search(query, {})).toEqual([]);
  });

  it('finds any text that a case was just given', async () => {
    const { services } = await TestPhone.create({ cases: [aCase()] });
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async (text) => {
        await updateCase(services, CASE_ID, { notes: `Before ${text} after` });

        expect(await searchCases(services, `before ${text}`)).toEqual(new Set([CASE_ID]));
      }),
    );
  });
});

describe('findEvidenceMatch', () => {
  async function matchIn(text, query) {
    const { services } = await TestPhone.create({
      cases: [aCase()],
      evidence: [anEmail({ text })],
    });
    return findEvidenceMatch(services, CASE_ID, query);
  }

  it('has nothing to add when the case’s own details match', async () => {
    expect(await matchIn('About your kettle', 'kettle')).toBeNull();
  });

  it('shows the matching part of a long sentence without spaces', async () => {
    const { excerpt } = await matchIn(`${'がぎぐげご'.repeat(40)}全額返金します`, '返金');

    expect(excerpt).toEqual([{ text: expect.stringMatching(/^….{0,20}返金/), isMatch: true }]);
  });
});
