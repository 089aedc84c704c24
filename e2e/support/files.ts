import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import { test } from '@playwright/test';
import sharp from 'sharp';

export async function photoOf(name: string, ...lines: string[]): Promise<string> {
  const rows = lines.map((line, row) => `<text x="60" y="${120 + row * 90}">${line}</text>`);
  const svg = `<svg width="900" height="700" font-family="sans-serif" font-size="48">${rows.join('')}</svg>`;
  const path = test.info().outputPath(name);
  await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toFile(path);
  return path;
}

export async function pdfOf(name: string, text: string): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, { x: 60, y: 700 });
  const path = test.info().outputPath(name);
  writeFileSync(path, await pdf.save());
  return path;
}

export function sha256OfFile(path: string): string {
  return createHash('sha256').update(readFileSync(path)).digest('hex');
}

/** Runs one of Poppler's tools, and gives what it printed. */
export function poppler(tool: string, ...args: string[]): string {
  return execFileSync(tool, args, { encoding: 'utf8' });
}
