import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';

import type { TextRecognizer } from '@/core/interfaces/Imaging';
import { rebuildRows } from '@/core/logic/ocr/rebuildRows';

const SCRIPTS = new Map<string | null, TextRecognitionScript>([
  ['zh', TextRecognitionScript.CHINESE],
  ['yue', TextRecognitionScript.CHINESE],
  ['ja', TextRecognitionScript.JAPANESE],
  ['ko', TextRecognitionScript.KOREAN],
  ['hi', TextRecognitionScript.DEVANAGARI],
  ['mr', TextRecognitionScript.DEVANAGARI],
  ['ne', TextRecognitionScript.DEVANAGARI],
]);

/** Every model also reads Latin, so any of the phone's languages that needs another one gets it. */
function scriptForPhone(): TextRecognitionScript {
  const scripts = getLocales().flatMap(({ languageCode }) => SCRIPTS.get(languageCode) ?? []);
  return scripts[0] ?? TextRecognitionScript.LATIN;
}

export const mlKitRecognizer: TextRecognizer = {
  async recognize(uri) {
    // The library downloads a web address, and on iOS a missing or empty file kills the app.
    const isLocalImage = uri.startsWith('file://') && new File(uri).size > 0;
    if (!isLocalImage) throw new Error(`There is no image at ${uri}.`);

    const { blocks } = await TextRecognition.recognize(uri, scriptForPhone());
    return rebuildRows(blocks.flatMap((block) => block.lines));
  },
};
