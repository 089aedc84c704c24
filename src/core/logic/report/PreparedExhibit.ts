import type { PDFPage } from '@cantoo/pdf-lib';

import type { AppPath } from '@/core/interfaces/FileStore';
import type { ImageSize } from '@/core/interfaces/Imaging';

import type { Exhibit } from './exhibits';

export const OMISSION_REASONS = {
  needsPassword: 'the PDF needs a password',
  unreadablePdf: 'the PDF could not be read',
  uncopyableMarks: 'the PDF has filled-in fields or markings that could not be copied',
  unreadableImage: 'the image could not be read',
};

/** What of an exhibit's file goes under its heading. */
export type Enclosure =
  | { kind: 'none' }
  | { kind: 'image'; path: AppPath; size: ImageSize }
  | { kind: 'pages'; sheets: PDFPage[] }
  | { kind: 'omitted'; reason: keyof typeof OMISSION_REASONS };

export interface PreparedExhibit extends Exhibit {
  enclosure: Enclosure;
}

export function omissionWarnings(exhibits: readonly PreparedExhibit[]): string[] {
  return exhibits.flatMap(({ number, title, enclosure }) => {
    if (enclosure.kind !== 'omitted') return [];
    const reason = OMISSION_REASONS[enclosure.reason];
    return `Exhibit ${number}, “${title}”, is listed by name and hash only, because ${reason}.`;
  });
}
