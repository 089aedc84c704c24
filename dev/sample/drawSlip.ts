import type { PickedFile } from '@/core/interfaces/Capture';
import type { Day } from '@/core/models/fields';

const WIDTH = 900;
const MARGIN = 110;
const LINE_HEIGHT = 64;

/** A photo of a printed slip. A line with two parts has the second set on the right. */
export async function drawSlip(name: string, takenOn: Day, lines: string[][]): Promise<PickedFile> {
  const height = lines.length * LINE_HEIGHT + 2 * MARGIN;
  const canvas = new OffscreenCanvas(WIDTH, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas to draw on.');

  pen.fillStyle = '#cfc6b8';
  pen.fillRect(0, 0, WIDTH, height);
  pen.fillStyle = '#f7f5ee';
  pen.fillRect(MARGIN / 2, MARGIN / 3, WIDTH - MARGIN, height);
  pen.fillStyle = '#23232a';
  pen.font = '38px sans-serif';

  lines.forEach(([left = '', right = ''], index) => {
    const baseline = MARGIN + (index + 0.5) * LINE_HEIGHT;
    pen.textAlign = 'left';
    pen.fillText(left, MARGIN, baseline);
    pen.textAlign = 'right';
    pen.fillText(right, WIDTH - MARGIN, baseline);
  });

  const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(photo), name, sizeBytes: photo.size, takenOn };
}
