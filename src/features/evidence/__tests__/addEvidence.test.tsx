import { AccessibilityInfo } from 'react-native';

import { anEmail } from 'test/builders';
import { DAMAGED_JPEG, jpegShowing, PDF_START, RECEIPT } from 'test/sampleFiles';
import { openCaseAt, screen, settle, tap, type } from 'test/user';

async function addBy(way) {
  await tap('Add evidence');
  await tap(way);
}

async function addFiles(phone, files) {
  phone.willPick(files);
  await addBy('Files');
}

describe('adding files', () => {
  it('names each file of a multiple pick that was not added', async () => {
    await addFiles(await openCaseAt(''), {
      'bill.pdf': PDF_START,
      'song.mp3': 'ID3',
      'blank.jpg': '',
    });

    expect(screen.getByLabelText('1 of 3 added')).toHaveTextContent(/song\.mp3.*blank\.jpg/);
  });

  it('leads to the phone’s settings when the camera is refused', async () => {
    const phone = await openCaseAt('');
    phone.device.pickers.takePhoto.mockResolvedValue({ status: 'denied' });

    await addBy('Camera');
    await tap('Open settings');

    expect(phone.device.system.openSettings).toHaveBeenCalled();
  });

  it('says that a case is full before any picker opens', async () => {
    const phone = await openCaseAt('', { evidence: Array.from({ length: 200 }, () => anEmail()) });

    await addBy('Files');

    expect(screen.getByText(/at most 200 items/)).toBeOnTheScreen();
    expect(phone.device.pickers.pickDocuments).not.toHaveBeenCalled();
  });
});

describe('a tile', () => {
  it('draws a small copy and never the original', async () => {
    await addFiles(await openCaseAt(''), { 'receipt.jpg': RECEIPT });

    expect(JSON.stringify(screen.toJSON()).match(/file:[^"]+/g)).toEqual([
      expect.stringMatching(/-tile\.jpg$/),
    ]);
  });

  it('says when no text was found', async () => {
    await addFiles(await openCaseAt(''), { 'dent.jpg': jpegShowing('') });

    expect(screen.getByText('No text found')).toBeOnTheScreen();
  });

  it('shows a placeholder for an image that cannot be decoded', async () => {
    await addFiles(await openCaseAt(''), { 'broken.jpg': DAMAGED_JPEG });

    expect(screen.getByText('No preview')).toBeOnTheScreen();
  });

  it('reads the text again on Retry', async () => {
    const phone = await openCaseAt('');
    phone.device.recognizer.recognize.mockRejectedValueOnce(new Error('Out of memory'));
    await addFiles(phone, { 'receipt.jpg': RECEIPT });

    await tap(/^Retry/);

    expect(await phone.rows('evidence')).toMatchObject([{ ocrState: 'done' }]);
  });

  it('tells a screen reader when its text has been read', async () => {
    const phone = await openCaseAt('');
    const finishReading = phone.holdOcr();
    await addFiles(phone, { 'slow.jpg': RECEIPT });

    finishReading('TOTAL 49.99');
    await settle();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'slow.jpg: Text read',
    );
  });
});

describe('adding text', () => {
  it('keeps what is pasted from the clipboard as an e-mail', async () => {
    const phone = await openCaseAt('');
    await phone.device.clipboard.copy('Your refund is on its way.');
    await addBy('Paste text');

    await tap('Paste');
    await tap('Save');

    expect(await phone.rows('evidence')).toMatchObject([
      { kind: 'email', text: 'Your refund is on its way.' },
    ]);
  });

  it('states the limit for a text that is too long', async () => {
    await openCaseAt('evidence/text');
    await type('Text', 'x'.repeat(100_001));

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100,000 characters.');
  });

  it('keeps a plain note as a note', async () => {
    const phone = await openCaseAt('');
    await addBy('Note');
    await type('Text', 'Ask for the manager next time');

    await tap('Save');

    expect(await phone.rows('evidence')).toMatchObject([{ kind: 'note' }]);
  });
});

describe('a call note', () => {
  async function describeCall() {
    const phone = await openCaseAt('evidence/call');
    await type('Who you spoke to', 'Dana');
    await type('What was said', 'The line is still down.');
    return phone;
  }

  it('records no promise unless one was made', async () => {
    const phone = await describeCall();

    await tap('Save');

    expect(await phone.eventTexts()).toEqual(['Evidence added: Call with Dana']);
  });

  it('gives the evidence, the promise and a reminder from one Save', async () => {
    const phone = await describeCall();
    await tap('They promised something', 'switch');
    await type('What they promised', 'An engineer');
    await tap('In 3 days', 'radio');

    await tap('Save');
    await tap('Remind me');

    expect(await phone.eventTexts()).toEqual([
      'Evidence added: Call with Dana',
      'Promise recorded: An engineer',
      'Reminder created: Dana promised: An engineer',
    ]);
  });

  it('asks what was promised when the user says that something was', async () => {
    await describeCall();
    await tap('They promised something', 'switch');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Say what was promised.');
  });
});
