import { JSONParser, TokenizerError, TokenParserError, TokenType } from '@streamparser/json';

import { MAX_TEXT_LENGTH } from '@/core/models/Evidence';

import { MAX_RECORD_BYTES } from './format';

export type JsonTrouble = 'encoding' | 'syntax' | 'tooLarge';

const PATHS = ['$.app', '$.schemaVersion', '$.createdAt', '$.records.*'];
// A backup is four levels deep, and the parser's work on each value grows with the depth.
const MAX_DEPTH = 32;
// The parser drops a U+FEFF from the start of each run of bytes that it decodes. Pasted e-mails
// hold that character, so the buffer is large enough to make every text a single run.
const STRING_BUFFER_BYTES = 4 * MAX_TEXT_LENGTH;

/** Takes a backup's JSON in pieces, and holds no more of it than one record. */
export class JsonFeed {
  /** The top-level fields met so far, apart from `records`. */
  readonly header: Record<string, unknown> = {};
  private readonly parser = new JSONParser({
    paths: PATHS,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  private records: unknown[] = [];
  private bytesWithoutRecord = 0;
  private depth = 0;

  constructor() {
    this.parser.onToken = ({ token }) => this.trackDepth(token);
    this.parser.onValue = ({ key, value, stack }) => {
      if (stack.length === 1) this.header[String(key)] = value;
      else this.records.push(value);
    };
  }

  get isComplete(): boolean {
    return this.parser.isEnded;
  }

  /** Gives the records that these bytes complete. After trouble, no more can be written. */
  write(bytes: Uint8Array): { records: unknown[]; trouble: JsonTrouble | null } {
    const records: unknown[] = [];
    this.records = records;
    try {
      this.parser.write(bytes);
    } catch (error) {
      // Whatever the parser does not throw itself comes from its UTF-8 decoder.
      const isSyntax = error instanceof TokenizerError || error instanceof TokenParserError;
      return { records, trouble: isSyntax ? 'syntax' : 'encoding' };
    }

    this.bytesWithoutRecord = records.length > 0 ? 0 : this.bytesWithoutRecord + bytes.length;
    return { records, trouble: this.bytesWithoutRecord > MAX_RECORD_BYTES ? 'tooLarge' : null };
  }

  private trackDepth(token: TokenType): void {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_DEPTH) throw new TokenParserError('Nested too deeply.');
  }
}
