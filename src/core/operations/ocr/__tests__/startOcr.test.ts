import { aCase, CASE_ID } from 'test/builders';
import { DAMAGED_JPEG, jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { deleteCase } from '../../cases/deleteCase';
import { editEvidence } from '../../evidence/editEvidence';
import { launch } from '../../launch';
import { createServices } from '../../Services';
import { startOcr } from '../startOcr';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create({ cases: [aCase()] });
});

function addPending(bytes = jpegShowing('TOTAL 49.99')) {
  return phone.storeFile(bytes, { ocrState: 'pending' });
}

async function readAll() {
  startOcr(phone.services);
  await phone.ocrSettled();
  return phone.rows('evidence');
}

function untilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A launch whose reading never returns, as when the recogniser kills the app. */
async function crashWhileReading() {
  phone.holdOcr();
  await launch(createServices(phone.device, phone.services.storage));
  await untilIdle();
}

async function whileReading(interfere) {
  const finishReading = phone.holdOcr();
  startOcr(phone.services);
  await untilIdle();
  await interfere();
  finishReading('What the recogniser read');
  await phone.ocrSettled();
}

describe('OCR', () => {
  it('stores the text of each pending image', async () => {
    await addPending(jpegShowing('First'));
    await addPending(jpegShowing('Second'));

    expect(await readAll()).toMatchObject([
      { ocrState: 'done', ocrText: 'First' },
      { ocrState: 'done', ocrText: 'Second' },
    ]);
  });

  it('reads one image at a time, however often it is started', async () => {
    await addPending(jpegShowing('First'));
    await addPending(jpegShowing('Second'));
    phone.holdOcr();

    startOcr(phone.services);
    startOcr(phone.services);
    await untilIdle();

    expect(phone.device.recognizer.recognize).toHaveBeenCalledTimes(1);
  });

  it('turns the image when it finds nothing upright', async () => {
    await addPending();
    phone.device.recognizer.recognize.mockResolvedValueOnce('');

    await readAll();

    expect(phone.device.images.writeJpeg.mock.calls.map(([, , { rotation }]) => rotation)).toEqual([
      0, 90,
    ]);
  });

  it('is done, with empty text, when there is none', async () => {
    await addPending(jpegShowing(' \n'));

    expect(await readAll()).toMatchObject([{ ocrState: 'done', ocrText: '' }]);
  });

  it('goes on to the next image after a failure', async () => {
    await addPending(jpegShowing('First'));
    await addPending(jpegShowing('Second'));
    phone.device.recognizer.recognize.mockRejectedValueOnce(new Error('Out of memory'));

    expect(await readAll()).toMatchObject([{ ocrState: 'failed' }, { ocrState: 'done' }]);
  });

  it('never hands the recogniser an image that cannot be decoded', async () => {
    await addPending(DAMAGED_JPEG);

    await readAll();

    expect(phone.device.recognizer.recognize).not.toHaveBeenCalled();
  });

  it('tries again after one crash', async () => {
    await addPending();
    await crashWhileReading();

    expect(await readAll()).toMatchObject([{ ocrState: 'done' }]);
  });

  it('gives up after two crashes', async () => {
    await addPending();
    await crashWhileReading();
    await crashWhileReading();

    expect(await readAll()).toMatchObject([{ ocrState: 'failed' }]);
  });

  it('never overwrites text that the user corrected meanwhile', async () => {
    const { id, kind, caption, date } = await addPending();

    await whileReading(() =>
      editEvidence(phone.services, id, { kind, caption, date, correctedText: 'Mine' }),
    );

    expect(await phone.rows('evidence')).toMatchObject([{ ocrText: 'Mine' }]);
  });

  it('ends without a fault when the case is deleted meanwhile', async () => {
    await addPending();

    await whileReading(() => deleteCase(phone.services, CASE_ID));

    expect(phone.device.system.logFault).not.toHaveBeenCalled();
  });
});
