import TextRecognition from '@react-native-ml-kit/text-recognition';
import { getLocales } from 'expo-localization';

import { putFile } from '../../__tests__/support/phone';
import { uriOf } from '../../files/appFolders';
import { mlKitRecognizer } from '../recognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const IMAGE = putFile(uriOf('cache/receipt.jpg'), 'jpeg');

function speak(...languages) {
  jest.mocked(getLocales).mockReturnValue(languages.map((languageCode) => ({ languageCode })));
}

function block(text, left, top) {
  return { text, lines: [{ text, frame: { left, top, width: 100, height: 20 } }] };
}

function answerWith(...blocks) {
  const text = blocks.map((found) => found.text).join('\n');
  return jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ text, blocks });
}

beforeEach(() => {
  jest.restoreAllMocks();
  speak('en');
});

describe("the phone's text recogniser", () => {
  it('puts a label and its price on one row, though they come in separate blocks', async () => {
    answerWith(
      block('Kettle', 0, 0),
      block('TOTAL', 0, 60),
      block('49.99', 400, 0),
      block('49.99', 400, 60),
    );

    expect(await mlKitRecognizer.recognize(IMAGE)).toMatch(/^Kettle +49\.99\nTOTAL +49\.99$/);
  });

  it('gives no text for an image that has none', async () => {
    answerWith();

    expect(await mlKitRecognizer.recognize(IMAGE)).toBe('');
  });

  it.each([
    [['de'], 'Latin'],
    [[null], 'Latin'],
    [['zh'], 'Chinese'],
    [['ko', 'ja'], 'Korean'],
    [['en', 'ja'], 'Japanese'],
    [['en', 'hi'], 'Devanagari'],
  ])('on a phone in %j uses the %s model', async (languages, script) => {
    const recognize = answerWith();
    speak(...languages);

    await mlKitRecognizer.recognize(IMAGE);

    expect(recognize).toHaveBeenCalledWith(IMAGE, script);
  });

  it.each([
    ['a web address', 'https://shop.example/receipt.jpg'],
    ['a bare path', '/mock/cache/receipt.jpg'],
    ['a missing file', uriOf('cache/gone.jpg')],
    ['an empty file', putFile(uriOf('cache/empty.jpg'), '')],
  ])('keeps %s from the library', async (_, uri) => {
    answerWith();

    await expect(mlKitRecognizer.recognize(uri)).rejects.toThrow('There is no image');
  });

  it('rejects when the native module is not linked', async () => {
    await expect(mlKitRecognizer.recognize(IMAGE)).rejects.toThrow('linked');
  });
});
