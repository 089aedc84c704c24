import { randomUUID } from 'node:crypto';

import { anEmail, CASE_ID } from 'test/builders';
import { RECEIPT } from 'test/sampleFiles';
import { openCaseAt, screen, settle, tap } from 'test/user';

async function exportThenOpenSettings() {
  const phone = await openCaseAt('report');
  await tap('Generate');
  await tap('Share');
  await tap('Done');
  await tap('Back');
  await tap('Settings');
  return { phone, pdf: await phone.lastSharedFile() };
}

describe('the report screen', () => {
  it('starts with private notes unticked', async () => {
    await openCaseAt('report', { evidence: [anEmail({ kind: 'note', caption: 'My thoughts' })] });

    expect(screen.getByRole('checkbox', { name: /My thoughts/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /The case’s notes/ })).not.toBeChecked();
  });

  it('prints only the exhibits that are left ticked', async () => {
    const evidence = [anEmail({ caption: 'First reply' }), anEmail({ caption: 'Second reply' })];
    const phone = await openCaseAt('report', { evidence });

    await tap(/First reply/, 'checkbox');
    await tap('Generate');

    expect(new Set(phone.device.printer.printed.join().match(/\w+ reply/g))).toEqual(
      new Set(['Second reply']),
    );
  });

  it('ticks proof that is added while it is open', async () => {
    const phone = await openCaseAt('report');
    phone.willPick({ 'receipt.jpg': RECEIPT });
    await tap('Review');
    await tap('Add: The receipt');
    await tap('Files');

    await tap('Back');

    expect(screen.getByRole('checkbox', { name: /receipt.jpg/ })).toBeChecked();
  });

  it('names the proof that is still missing', async () => {
    const receipt = anEmail();
    const link = { id: randomUUID(), caseId: CASE_ID, evidenceId: receipt.id, item: 'receipt' };

    await openCaseAt('report', { evidence: [receipt], proofLinks: [link] });

    expect(
      screen.getByText(/your proof list: the return policy; proof of the return;/),
    ).toBeOnTheScreen();
  });

  it('makes no report after Cancel', async () => {
    const phone = await openCaseAt('report');
    const { printer } = phone.device;
    const print = printer.printToPdf.bind(printer);
    let finishPrinting;
    const printing = new Promise((resolve) => (finishPrinting = resolve));
    jest
      .spyOn(printer, 'printToPdf')
      .mockImplementation((...job) => printing.then(() => print(...job)));
    await tap('Generate');

    await tap('Cancel');
    finishPrinting();
    await settle();

    expect(await phone.rows('reports')).toEqual([]);
  });

  it('says when printing fails', async () => {
    const phone = await openCaseAt('report');
    jest.spyOn(phone.device.printer, 'printToPdf').mockRejectedValue(new Error('Timed out'));

    await tap('Generate');

    expect(screen.getByText(/report could not be made/)).toBeOnTheScreen();
  });

  it('lists an earlier report with its hash', async () => {
    const phone = await openCaseAt('report');
    await tap('Generate');
    await tap('Done');

    await tap('Export PDF');

    const [{ fileName, sha256 }] = await phone.rows('reports');
    expect(screen.getByRole('button', { name: new RegExp(fileName) })).toHaveTextContent(
      new RegExp(sha256.slice(-8)),
    );
  });
});

describe('checking a report', () => {
  it('names the case of an unchanged report', async () => {
    const { phone, pdf } = await exportThenOpenSettings();
    phone.willPick({ 'renamed.pdf': pdf });

    await tap(/^Check a report/);

    expect(screen.getByLabelText('This report is unchanged')).toHaveTextContent(/Broken kettle/);
  });

  it('disowns a report with one byte added', async () => {
    const { phone, pdf } = await exportThenOpenSettings();
    phone.willPick({ 'report.pdf': Uint8Array.from([...pdf, 10]) });

    await tap(/^Check a report/);

    expect(screen.getByText('Not a report from this phone')).toBeOnTheScreen();
  });
});
