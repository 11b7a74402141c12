// The words on a plot, each where no line crosses it. A box is `{left, top, width, height}`, in dp.
const CLEARANCE = 2;
const INSET = 4;
// A peak that stands less than this share of the plot above the line's end is not worth a label.
const LEAST_PROMINENCE = 0.08;

function segmentCrosses(a, b, box) {
  const [from, to] = [Math.max(a.x, box.left - CLEARANCE), Math.min(b.x, box.left + box.width + CLEARANCE)];
  if (from > to) return false;
  const yAt = (x) => a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x);
  const ys = a.x === b.x ? [a.y, b.y] : [yAt(from), yAt(to)];
  return Math.max(...ys) >= box.top && Math.min(...ys) <= box.top + box.height;
}

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

/** The highest of some placed points, if the line both climbs to it and comes down from it. */
export function peakOf(points, plot) {
  if (points.length === 0) return null;
  const peak = points.reduce((highest, point) => (point.y < highest.y ? point : highest));
  return peak !== points[0] && points.at(-1).y - peak.y >= plot.height * LEAST_PROMINENCE ? peak : null;
}

/**
 * `[{words, kind, ...box}]` for the `peaks` and the flood `zones`, each of which has its `words`. One with no
 * clear place is left out. `points` are all that the line runs through.
 */
export function placeLabels({ peaks, zones, points }, plot, text) {
  const labels = [];
  function place(words, kind, cornersFor) {
    const size = { width: words.length * text.letter + 2 * INSET, height: text.line };
    const isClear = (box) =>
      box.top >= -plot.top &&
      box.top + box.height <= plot.height &&
      !labels.some((label) => overlap(label, box)) &&
      !points.some((point, at) => segmentCrosses(points[at - 1] ?? point, point, box));
    const box = cornersFor(size)
      .map(({ left, top }) => ({ ...size, top, left: Math.max(0, Math.min(left, plot.width - size.width)) }))
      .find(isClear);
    if (box) labels.push({ words, kind, ...box });
  }

  for (const { words, x, y } of peaks) {
    place(words, 'peak', ({ width, height }) =>
      [0.5, 1, 0].map((share) => ({ left: x - width * share, top: y - height - CLEARANCE })),
    );
  }
  // Where not all fit, the lowest and the highest matter most.
  for (const { words, bottom } of new Set([zones[0], ...[...zones].reverse()].filter(Boolean))) {
    // Flood stage is named from beneath, since its own zone is often too thin for a label.
    const sides = words === zones[0].words ? [0, 1] : [1, 0];
    place(words, 'zone', ({ width, height }) =>
      sides.flatMap((side) =>
        [0, 0.25, 0.5, 1].map((share) => ({
          left: (plot.width - width) * share,
          top: bottom - side * height,
        })),
      ),
    );
  }
  return labels;
}

/** The path of a level line at each of `levels`, which stops short of any label in its way. */
export function rulesAround(levels, labels, plot) {
  const ruleAt = (y) => {
    const inTheWay = labels
      .filter(({ top, height }) => y > top && y < top + height)
      .sort((a, b) => a.left - b.left);
    return `M0 ${y}${inTheWay.map(({ left, width }) => `H${left}M${left + width} ${y}`).join('')}H${plot.width}`;
  };
  return levels.map(ruleAt).join('');
}
