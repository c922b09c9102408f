import { centreRect, dragRect, drawRect, MIN_SIDE_LENGTH } from '../selectionRect';

const FRAME = { left: 0, top: 0, right: 400, bottom: 600 };
const RECT = { left: 100, top: 100, right: 300, bottom: 300 };

test('a corner moves only its two edges', () => {
  const rect = dragRect(RECT, 'topRight', { x: 20, y: -30 }, FRAME);

  expect(rect).toEqual({ ...RECT, right: 320, top: 70 });
});

test('a corner stops short of the opposite one', () => {
  const rect = dragRect(RECT, 'topLeft', { x: 500, y: 0 }, FRAME);

  expect(rect.right - rect.left).toBe(MIN_SIDE_LENGTH);
});

test('a move stops at the frame without resizing the box', () => {
  const rect = dragRect(RECT, 'move', { x: 500, y: -500 }, FRAME);

  expect(rect).toEqual({ left: 200, top: 0, right: 400, bottom: 200 });
});

test('a box can be drawn towards the top left', () => {
  expect(drawRect({ x: 300, y: 300 }, { x: 100, y: 100 }, FRAME)).toEqual(RECT);
});

test('a box that is centred in a smaller frame keeps its proportions', () => {
  const landscapeFrame = { left: 400, top: 0, right: 800, bottom: 150 };

  expect(centreRect(RECT, landscapeFrame)).toEqual({
    rect: { left: 525, top: 0, right: 675, bottom: 150 },
    scale: 0.75,
  });
});
