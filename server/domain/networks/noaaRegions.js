// NOAA cannot list the whole country in time, and allows 10 lists in 5 minutes. These longitudes cut it into
// seven regions: Alaska with Hawaii, and six with about as many stations each.
const EASTERN_EDGES = [-128, -113, -97, -91, -84, -79, 180];

function boxAroundAll(stations) {
  const lons = stations.map(({ lon }) => lon);
  const lats = stations.map(({ lat }) => lat);
  // A little wider than need be, because the list and the report round positions differently.
  const below = (degrees) => Math.floor(Math.min(...degrees) * 10 - 1) / 10;
  const above = (degrees) => Math.ceil(Math.max(...degrees) * 10 + 1) / 10;
  return [below(lons), below(lats), above(lons), above(lats)];
}

/** `{key, box, stations}` for each region that has any of the stations. */
export function toRegions(stations) {
  const edgeOf = ({ lon }) => EASTERN_EDGES.find((edge) => lon <= edge);
  return EASTERN_EDGES.flatMap((edge) => {
    const inside = stations.filter((station) => edgeOf(station) === edge);
    return inside.length > 0 ? { key: edge, box: boxAroundAll(inside), stations: inside } : [];
  });
}
