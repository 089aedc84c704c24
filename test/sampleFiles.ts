/** Bytes that are taken for a JPEG. The fake recogniser reads back the text that they carry. */
export function jpegShowing(text: string): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(text)]);
}

export function textShownIn(jpeg: Uint8Array): string {
  return Buffer.from(jpeg.subarray(4)).toString();
}

/** A JPEG that the fake image tool cannot decode. */
export const DAMAGED_JPEG = jpegShowing('damaged');

export const RECEIPT = jpegShowing('Corner Store\n04/01/2027\nKettle 49.99\nTOTAL €49.99');

/** Enough to be taken for a PDF, and too little to be opened as one. */
export const PDF_START = '%PDF-1.7 statement';
