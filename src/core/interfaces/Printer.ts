import type { AppPath } from './FileStore';

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /** The printer sets the page's size and margins, so the HTML has no `@page` rule. */
  printToPdf(html: string, paper: Paper, target: AppPath): Promise<void>;
}
