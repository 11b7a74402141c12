// Places on creeks that the user has saved. Their exact positions leave the phone only in a backup.
import { z } from 'zod';
import { distanceMeters } from '../geo.js';
import { creekSchema } from './creek.js';

export const MOST_SPOTS = 100;
export const LONGEST_LABEL = 60;

// About what a finger can tell apart on a close map.
const SAME_SPOT_M = 60;

export const spotsSchema = z.array(
  z.object({
    id: z.uuid(),
    label: z.string().min(1).max(LONGEST_LABEL),
    addedAt: z.iso.datetime(),
    creek: creekSchema,
  }),
);

/** The saved spot at a creek, or null. */
export const spotAt = (spots, creek) =>
  spots.find(
    (spot) => spot.creek.levelPath === creek.levelPath && distanceMeters(spot.creek, creek) <= SAME_SPOT_M,
  ) ?? null;

/** Adds a spot, or renames the one that is already there. */
export function withSpot(spots, spot) {
  const saved = spotAt(spots, spot.creek);
  return saved
    ? spots.map((each) => (each === saved ? { ...saved, label: spot.label } : each))
    : [...spots, spot];
}

/** The phone's spots, then those of a backup that it lacks. */
export const mergeSpots = (onPhone, inBackup) =>
  inBackup.reduce(
    (spots, spot) =>
      spots.some(({ id }) => id === spot.id) || spotAt(spots, spot.creek) ? spots : [...spots, spot],
    onPhone,
  );

/** A typed name as `{label}`, or `{error}`. */
export function readLabel(typed) {
  const label = typed.trim().replace(/\s+/g, ' ');
  if (label === '') return { error: 'Give this spot a name.' };
  return label.length > LONGEST_LABEL
    ? { error: `A name can have up to ${LONGEST_LABEL} characters.` }
    : { label };
}
