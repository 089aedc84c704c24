import { MEGABYTE } from '../text/wording';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_ITEMS_PER_CASE = 200;

export const CASE_IS_FULL = `A case holds at most ${MAX_ITEMS_PER_CASE} items of evidence.`;
