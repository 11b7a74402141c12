// Changes to the user's list of favorites, whose order is the user's own.
import { displayName } from '../gauges/names/index.js';
import { toIso } from '../time.js';

export const titleOf = ({ nickname, name }) => nickname ?? displayName(name).river;

export const withoutFavorite = (favorites, siteId) => favorites.filter((each) => each.siteId !== siteId);

/** The list with `favorite` at `index`, whether or not it was there before. */
export function withFavoriteAt(favorites, favorite, index) {
  const others = withoutFavorite(favorites, favorite.siteId);
  return [...others.slice(0, index), favorite, ...others.slice(index)];
}

export function withToggled(favorites, { siteId, name, lat, lon }, now) {
  const others = withoutFavorite(favorites, siteId);
  if (others.length < favorites.length) return others;
  return [...favorites, { siteId, name, lat, lon, addedAt: toIso(now) }];
}

/** Blank text removes the nickname. */
export function withNickname(favorites, siteId, text) {
  const nickname = text.replace(/\s+/g, ' ').trim();
  const renamed = ({ nickname: _before, ...favorite }) => (nickname ? { ...favorite, nickname } : favorite);
  return favorites.map((favorite) => (favorite.siteId === siteId ? renamed(favorite) : favorite));
}
