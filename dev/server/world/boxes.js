/** Whether the bounds of a list of `[lon, lat]` overlap a box. */
export const touchesBox = (coords, [west, south, east, north]) =>
  coords.some(([lon]) => lon >= west) &&
  coords.some(([lon]) => lon <= east) &&
  coords.some(([, lat]) => lat >= south) &&
  coords.some(([, lat]) => lat <= north);
