function phone(tag: string, currency: string) {
  return { tag, country: tag.slice(-2), currency };
}

export const AMERICAN = phone('en-US', 'USD');
export const AUSTRALIAN = phone('en-AU', 'AUD');
export const BRITISH = phone('en-GB', 'GBP');
export const CANADIAN = phone('en-CA', 'CAD');
export const GERMAN = phone('de-DE', 'EUR');
export const JAPANESE = phone('ja-JP', 'JPY');
export const NORWEGIAN = phone('nb-NO', 'NOK');
export const WITHOUT_REGION = { tag: 'en', country: null, currency: null };
