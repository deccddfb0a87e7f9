import type { Page } from '@playwright/test';
import letters from '../../../server/internal/handwriting/handwritingtest/letters.json';

const LETTER_SCALE = 1.8;
const LETTER_SPACING = 3;
const SPACE_WIDTH = 8;

/** Drags the mouse through points that are relative to the canvas. */
export const drawStroke = async (page: Page, points: number[][]): Promise<void> => {
  const canvas = (await page.getByRole('img', { name: /^(Writing|Drawing) area$/ }).boundingBox())!;
  for (const [index, [x = 0, y = 0]] of points.entries()) {
    await page.mouse.move(canvas.x + x, canvas.y + y);
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
};

/** Writes lower-case text in the server tests' letter shapes. */
export const writeText = async (page: Page, text: string, startX: number, top: number) => {
  let left = startX;
  for (const letter of text) {
    const strokes = letter === ' ' ? [] : letters[letter as keyof typeof letters];
    for (const stroke of strokes) {
      await drawStroke(
        page,
        stroke.map(([x = 0, y = 0]) => [left + x * LETTER_SCALE, top + y * LETTER_SCALE]),
      );
    }
    const width = letter === ' ' ? SPACE_WIDTH : Math.max(...strokes.flat().map(([x = 0]) => x));
    left += (width + LETTER_SPACING) * LETTER_SCALE;
  }
};
