const MARGIN = 4;

/** Where the paper lies on the screen at the default view, in CSS pixels. */
async function locatePaper(page) {
  const { x, y, width, height } = await page
    .getByTestId('drawing-surface')
    .filter({ visible: true })
    .boundingBox();
  const size = Math.min(width, height) - 2 * MARGIN;
  return { left: x + (width - size) / 2, top: y + (height - size) / 2, size };
}

module.exports = { locatePaper };
