import { findTargetKey, getAutoScrollOffset } from './drag-geometry';

const layout = {
  viewport: { x: 0, y: 100, width: 390, height: 600 },
  contentHeight: 1000,
  targets: [{ key: 'everyone', x: 16, y: 700, width: 358, height: 100 }],
};

describe('findTargetKey', () => {
  it('includes the scroll offset', () => {
    expect(findTargetKey(layout, { x: 200, y: 550 }, 0)).toBeNull();
    expect(findTargetKey(layout, { x: 200, y: 550 }, 300)).toBe('everyone');
  });

  it('ignores a target outside the viewport', () => {
    expect(findTargetKey(layout, { x: 200, y: 850 }, 0)).toBeNull();
  });
});

describe('getAutoScrollOffset', () => {
  it.each([
    ['is unchanged away from the edges', 400, 200, 200],
    ['increases at the bottom edge', 700, 200, 270],
    ['increases at half speed halfway into the edge', 652, 200, 235],
    ['decreases at the top edge', 100, 200, 130],
    ['stops at the end', 700, 390, 400],
    ['stops at the start', 100, 10, 0],
  ])('%s', (_name, y, scrollOffset, expected) => {
    expect(getAutoScrollOffset(layout, { x: 200, y }, scrollOffset, 100)).toBe(expected);
  });
});
