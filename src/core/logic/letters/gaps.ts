import { countOf } from '../text/wording';

interface TextPart {
  text: string;
  start: number;
  isGap: boolean;
}

const GAP = /(\[missing: [^[\]\n]{1,60}\])/;

/** Stands in a letter for a fact that the user has yet to give. */
export function gap(fact: string): string {
  return `[missing: ${fact}]`;
}

export function splitAtGaps(body: string): TextPart[] {
  const parts: TextPart[] = [];
  let start = 0;
  for (const text of body.split(GAP)) {
    if (text) parts.push({ text, start, isGap: GAP.test(text) });
    start += text.length;
  }
  return parts;
}

export function gapsIn(body: string): TextPart[] {
  return splitAtGaps(body).filter((part) => part.isGap);
}

/** "2 details are missing". Null when none is. */
export function describeGaps(body: string): string | null {
  const count = gapsIn(body).length;
  return count > 0 ? `${countOf(count, 'detail is', 'details are')} missing` : null;
}
