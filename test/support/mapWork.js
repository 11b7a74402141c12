// Counts what a map's gestures would cost a phone: React's renders, and the SVG pixels that Android would repaint.

/** Runs in the page, ahead of the app. React reports each commit to this hook, in a release build too. */
function countCommits() {
  window.reactCommits = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.reactCommits++,
  };
}

/** Runs in the page. Android repaints the whole of an SVG that is new or has any change inside it. */
function recordFrames(scene) {
  const changed = new Set();
  const observer = new MutationObserver((changes) => {
    for (const { target, addedNodes } of changes) {
      const added = [...addedNodes].flatMap((node) => [
        ...(node.querySelectorAll?.('svg') ?? []),
        node.closest?.('svg'),
      ]);
      for (const svg of [target.closest('svg'), ...added]) if (svg) changed.add(svg);
    }
  });
  observer.observe(scene, { subtree: true, childList: true, attributes: true });

  const frames = (window.mapFrames = []);
  const screensOf = (svg) =>
    (svg.width.baseVal.value * svg.height.baseVal.value) / (scene.clientWidth * scene.clientHeight);
  window.reactCommits = 0;
  requestAnimationFrame(function record() {
    if (window.mapFrames !== frames) return observer.disconnect();
    frames.push({
      renders: window.reactCommits,
      screens: [...changed].reduce((sum, svg) => sum + screensOf(svg), 0),
    });
    window.reactCommits = 0;
    changed.clear();
    requestAnimationFrame(record);
  });
}

/** Call before the app opens. Gives `framesDuring(act)`: `{renders, screens}` for each frame of the Map until `act` ends. */
export async function watchMapWork(page) {
  await page.addInitScript(countCommits);
  return async (act) => {
    await page.getByTestId('live-map').getByTestId('map-scene').evaluate(recordFrames);
    await act();
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return page.evaluate(() => window.mapFrames);
  };
}
