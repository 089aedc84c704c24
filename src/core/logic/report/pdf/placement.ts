import { insideMargins, MARGINS, scaleToFit, type Size } from '../paper';

import type { Point } from './boxes';

// Above a first page goes the exhibit's printed heading, and above each later page a single line.
const HEADING_ROOM = 72;
const LABEL_ROOM = 18;

export interface Placement {
  /** The report's paper, on its side for a page that is wider than it is high. */
  sheet: Size;
  /** Where the upright page lies on the sheet. */
  frame: Point & Size;
  /** Where the page's own lower left corner goes, which is what it is turned about. */
  origin: Point;
  scale: number;
}

/** Fits a page, which a viewer turns clockwise by `rotation`, between the heading and the footer. */
export function placePage(
  page: Size,
  rotation: 0 | 90 | 180 | 270,
  paper: Size,
  isFirst: boolean,
): Placement {
  const upright = rotation % 180 === 0 ? page : onItsSide(page);
  const sheet = upright.width > upright.height ? onItsSide(paper) : paper;
  const inside = insideMargins(sheet);
  const room = { ...inside, height: inside.height - (isFirst ? HEADING_ROOM : LABEL_ROOM) };

  const scale = scaleToFit(upright, room);
  const width = upright.width * scale;
  const height = upright.height * scale;
  const frame = { x: MARGINS.left, y: MARGINS.bottom + room.height - height, width, height };
  const origin = {
    x: rotation === 180 || rotation === 270 ? frame.x + width : frame.x,
    y: rotation === 90 || rotation === 180 ? frame.y + height : frame.y,
  };
  return { sheet, frame, origin, scale };
}

function onItsSide({ width, height }: Size): Size {
  return { width: height, height: width };
}
