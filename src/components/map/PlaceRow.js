import { ActionRow } from '../ui/rows.js';

/** The row that leads to the creek or river that the user stands at. */
export const WATER_HERE = { icon: 'walk', title: 'The water where you are' };

/** A row of a list that leads to a creek, a saved spot or an area's reports. Its detail tells namesakes apart. */
export const PlaceRow = (row) => (
  <ActionRow {...row} label={[row.title, row.detail].filter(Boolean).join(', ')} />
);
