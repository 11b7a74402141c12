// Reads a map as it is drawn, and taps it as a finger would. Positions are worked out here, not by the app's rules.

const mercator = ({ lat, lon }) => ({
  x: lon / 360,
  y: -Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI),
});

/** Runs in the page: an attribute of the topmost path whose stroke covers each point, or null. */
function strokesAt(paths, { points, attribute }) {
  return points.map(({ x, y }) => {
    const covers = (path) =>
      path.isPointInStroke(new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse()));
    return paths.findLast(covers)?.getAttribute(attribute) ?? null;
  });
}

/** The map with the test id 'live-map' or 'week-map', which is expected to be at `camera`. */
export function drawnMap(page, testId, camera) {
  const map = page.getByTestId(testId);

  async function pixelsOf(places) {
    const box = await map.boundingBox();
    const scale = 256 * 2 ** camera.zoom;
    return places.map((place) => ({
      x: box.x + box.width / 2 + (mercator(place).x - mercator(camera).x) * scale,
      y: box.y + box.height / 2 + (mercator(place).y - mercator(camera).y) * scale,
    }));
  }

  const strokesOf = async (id, places, attribute = 'stroke') =>
    map.getByTestId(id).evaluateAll(strokesAt, { points: await pixelsOf(places), attribute });

  return {
    colorsAt: (places) => strokesOf(/^markers-/, places),
    widthsAt: async (places) => (await strokesOf(/^markers-/, places, 'stroke-width')).map(Number),
    ringsAt: async (places) => (await strokesOf('rising-rings', places)).map(Boolean),

    async tap(place) {
      const [{ x, y }] = await pixelsOf([place]);
      await page.touchscreen.tap(x, y);
    },

    /** Taps Week's timeline at a step. */
    async scrubTo(step) {
      const { x, y, width } = await map.getByRole('slider').boundingBox();
      await page.touchscreen.tap(x + 11 + ((width - 22) * step) / 167, y + 16);
      await map.locator(`[role="slider"][aria-valuenow="${step}"]`).waitFor();
    },

    /** Drags the map, and rests before letting go so that it does not coast. */
    async drag(right, down) {
      await page.mouse.move(195, 300);
      await page.mouse.down();
      await page.mouse.move(195 + right, 300 + down, { steps: 4 });
      await page.waitForTimeout(100);
      await page.mouse.up();
    },
  };
}
