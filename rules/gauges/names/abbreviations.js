import * as when from './contexts.js';
import { LOCATORS, splitWords, wordSet } from './words.js';

/** A meaning, then the short forms that stand for nothing else. */
const CERTAIN = `
  NEAR: NR; ABOVE: AB ABV; BELOW: BL BLW; UPSTREAM: UPS UPST; DOWNSTREAM: DS DWS DNS DNSTRM; FROM: FRM;

  RIVER: RV RVR RIV; CREEK: CK CRK; BROOK: BK BRK; STREAM: STR; BAYOU: BYU; WASH: WSH; TRIBUTARY: TRIB;
  FORK: FK FRK; NORTH FORK: NF; SOUTH FORK: SF; EAST FORK: EF; WEST FORK: WF WFK; MIDDLE FORK: MF;
  LITTLE: LTL; LOWER: LWR; MIDDLE: MDL; MOUTH: MTH; CONFLUENCE: CONF CONFL; WATER: WTR;
  LAKE: LK; LAKES: LKS; RESERVOIR: RESV RSVR; SPRING: SPG SPNG SPR SPRG; SPRINGS: SPGS SPRS SPRGS SPRNGS;

  CANAL: CN CNL; DITCH: DCH DTCH; DIVERSION: DIV; SPILLWAY: SPWY; OUTLET: OTLT; RELEASE: REL; DAM: DM;
  POWERHOUSE: PH; PLANT: PLT PLNT; STATION: STA STN; HEADQUARTERS: HDQRS; CAMPGROUND: CMPGRD CMPGRND;

  HIGHWAY: HWY HGHWY; ROUTE: RT RTE; ROAD: RD; AVENUE: AVE; BOULEVARD: BLVD; PARKWAY: PKWY PKY; LANE: LN;
  BRIDGE: BRDG BRG BDG BRD; CROSSING: XING CRSG; JUNCTION: JCT; LANDING: LNDG; BOUNDARY: BNDRY BDRY;

  MOUNTAIN: MTN MNTN; CANYON: CYN; VALLEY: VLY; MEADOW: MDW; MEADOWS: MDWS; HEIGHTS: HTS; ROCK: RK;
  BEACH: BCH; ISLAND: ISL; POINT: PT; RANCH: RCH; TOWNSHIP: TWP; NATIONAL: NATL NTL; INTERNATIONAL: INTL INT'L`;

const compass = when.anyOf(when.beforeFork, when.beforeOf, when.opensName);
const diagonal = when.anyOf(when.beforeFork, when.beforeOf);

/** Short forms that are also initials, codes or other words. The first meaning whose test passes is taken. */
const BY_CONTEXT = {
  A: { AT: when.anyOf(when.linksRiverToPlace, when.linksLandmarkToTown) },
  BEL: { BELOW: when.afterWater },
  US: { UPSTREAM: when.anyOf(when.beforeOf, when.linksRiverToName) },
  R: { RIVER: when.endsName },
  C: { CREEK: when.endsName },
  CR: { 'COUNTY ROAD': when.opensRoadNumber, CREEK: when.endsName },
  RES: { RESERVOIR: ({ after }) => after !== 'CENTER' },
  RE: { RESERVOIR: when.endsName },
  CH: { CHANNEL: when.inRiver },
  TW: { TAILWATER: when.endsName },
  N: { NORTH: compass },
  S: { SOUTH: compass },
  SO: { SOUTH: compass },
  E: { EAST: compass },
  W: { WEST: compass },
  NE: { NORTHEAST: diagonal },
  NW: { NORTHWEST: diagonal },
  SE: { SOUTHEAST: diagonal },
  SW: { SOUTHWEST: diagonal },
  NB: { 'NORTH BRANCH': when.opensName },
  SB: { 'SOUTH BRANCH': when.opensName },
  EB: { 'EAST BRANCH': when.opensName },
  WB: { 'WEST BRANCH': when.opensName },
  M: { MIDDLE: when.anyOf(when.beforeFork, when.opensRiver) },
  MID: { MIDDLE: when.beforeFork },
  L: { LITTLE: when.opensRiver },
  F: { FORK: when.afterSide },
  B: { BRANCH: when.afterSide },
  BR: {
    BRANCH: when.anyOf(when.inRiver, when.afterSide),
    BRIDGE: when.anyOf(when.afterRoad, when.afterNumber),
  },
  ST: { STATE: when.beforeRoad, SAINT: when.anyOf(when.opensName, when.insideName), STREET: when.endsStreet },
  AV: { AVENUE: when.endsName },
  DR: { DRIVE: when.endsPlace },
  HW: { HIGHWAY: when.beforeNumber },
  CO: { COUNTY: when.beforeRoad },
  FT: { FORT: when.anyOf(when.opensName, when.insideName) },
  MT: { MOUNT: when.opensName },
  NO: { NUMBER: when.beforeNumber },
};

const ABBREVIATIONS = new Map(Object.entries(BY_CONTEXT));
for (const entry of CERTAIN.split(';')) {
  const [meaning, shortForms] = entry.trim().split(':');
  for (const short of wordSet(shortForms)) ABBREVIATIONS.set(short, { [meaning]: when.always });
}

/** All that a word in capitals can be short for, whatever the context. */
export const possibleMeanings = (key) => Object.keys(ABBREVIATIONS.get(key) ?? {});

const SPELLED_OUT = wordSet([...ABBREVIATIONS.values()].flatMap(Object.keys).join(' '));

/** Whether a word in capitals is a short form, or has one. */
export const hasTwoSpellings = (key) => ABBREVIATIONS.has(key) || SPELLED_OUT.has(key);

const meaningOf = (key, context) =>
  possibleMeanings(key).find((meaning) => ABBREVIATIONS.get(key)[meaning](context));

/** The words with their abbreviations spelled out. One that is in doubt stays as published. */
export function spellOut(words) {
  const spelled = [];
  let inRiver = true;
  for (const [index, word] of words.entries()) {
    const previous = spelled.at(-1);
    if (LOCATORS.has(previous?.key)) inRiver = false;
    const meaning = meaningOf(word.key, {
      before: previous?.gap === ' ' ? previous.key : '',
      after: word.gap === ' ' ? (words[index + 1]?.key ?? '') : '',
      dotted: word.dotted,
      inRiver,
    });
    spelled.push(...(meaning ? splitWords(meaning + word.gap) : [word]));
  }
  return spelled;
}
