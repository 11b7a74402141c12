// Recorded flowlines are bare shapes. How they join tells the rest.
import { distanceMeters } from '../../../../rules/geo.js';
import { append } from '../lists.js';
import { streamOrderOf } from '../streamOrder.js';

/** The land that a meter of mapped stream drains, where no gauge says better. */
const SQ_MI_PER_METER = 0.0002;

const startOf = (line) => line.coords[0].join();
const endOf = (line) => line.coords.at(-1).join();
const toPoint = ([lon, lat]) => ({ lat, lon });

const lengthOf = ({ coords }) =>
  coords
    .slice(1)
    .reduce((meters, vertex, i) => meters + distanceMeters(toPoint(coords[i]), toPoint(vertex)), 0);

function groupBy(lines, keyOf) {
  const groups = new Map();
  for (const line of lines) append(groups, keyOf(line), line);
  return groups;
}

/** Lines are taken to run downstream, but for one that runs against its neighbors at both ends. */
function turnStrays(lines) {
  const [starts, ends] = [groupBy(lines, startOf), groupBy(lines, endOf)];
  const leavesFork = (line) => starts.get(startOf(line)).length > 1 && !ends.has(startOf(line));
  const meetsHeadOn = (line) => ends.get(endOf(line)).length > 1 && !starts.has(endOf(line));
  for (const line of lines.filter(leavesFork).filter(meetsHeadOn)) line.coords.reverse();
}

/** Sets each line's `down`, and returns the lines, each after the one it flows into. */
function link(lines) {
  const starts = groupBy(lines, startOf);
  // Some branches end on the middle of a line, or a few meters short of it.
  const spotOf = (vertex) => vertex.map((degrees) => degrees.toFixed(3)).join();
  const passing = new Map();
  for (const line of lines) for (const vertex of line.coords) append(passing, spotOf(vertex), line);

  const uphill = [];
  function follow(line) {
    if ('down' in line) return;
    line.down = null;
    const ways =
      starts.get(endOf(line)) ?? passing.get(spotOf(line.coords.at(-1))).filter((way) => !feeds(way, line));
    ways.forEach(follow);
    // Where a river braids, the main way is the gauged one, else the longest. An unmeasured way is a loop.
    const open = ways.filter((way) => way.metersToEnd >= 0);
    [line.down = null] = open.sort((a, b) => b.gaugesToEnd - a.gaugesToEnd || b.metersToEnd - a.metersToEnd);
    line.gaugesToEnd = (line.siteId ? 1 : 0) + (line.down?.gaugesToEnd ?? 0);
    line.metersToEnd = lengthOf(line) + (line.down?.metersToEnd ?? 0);
    uphill.push(line);
  }

  /** Whether `way` runs to the dead end of `line` within a few lines. */
  function feeds(way, line, steps = 5) {
    if (endOf(way) === endOf(line)) return true;
    return steps > 0 && (starts.get(endOf(way)) ?? []).some((next) => feeds(next, line, steps - 1));
  }

  lines.forEach(follow);
  return uphill;
}

/** Gives each line `down`, `drainageSqMi`, `order` and `levelPath`. `siteOf` finds a site by its number. */
export function connectLines(lines, siteOf) {
  turnStrays(lines);
  const uphill = link(lines);

  for (const line of uphill) line.drainageSqMi = lengthOf(line) * SQ_MI_PER_METER;
  for (const line of uphill.toReversed()) {
    line.drainageSqMi = Math.max(line.drainageSqMi, siteOf(line.siteId)?.drainageSqMi ?? 0);
    if (!line.down) continue;
    line.down.drainageSqMi += line.drainageSqMi;
    if (line.drainageSqMi > (line.down.mainUp?.drainageSqMi ?? 0)) line.down.mainUp = line;
  }

  for (const line of uphill) {
    line.order = streamOrderOf(line.drainageSqMi);
    line.levelPath = line.down?.mainUp === line ? line.down.levelPath : line.id;
  }
}
