import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { displayName, fullName } from '../../../rules/gauges/names/index.js';

const RUNS = { seed: 21, numRuns: 500 };

/** Each line is "published > river | place". */
function assertNames(table) {
  for (const line of table.trim().split(/\n\s*/)) {
    const [published, river, place] = line.split(/ [>|] ?/);
    assert.deepEqual(displayName(published), { river, place });
  }
}

test('a name becomes a river and a place', () => {
  assertNames(`
    PIGEON R BL POWER PLANT NR WATERVILLE, NC > Pigeon River | below Power Plant near Waterville, NC
    Elm Fk Trinity Rv at Gainesville, TX > Elm Fork Trinity River | at Gainesville, TX
    ICHETUCKNEE R @ HWY27 NR HILDRETH,FL > Ichetucknee River | at Highway 27 near Hildreth, FL
    Boggy Bayou N of Spring Ridge, LA > Boggy Bayou | north of Spring Ridge, LA
    BATTLE C 1.0 MI AB MOUTH AK > Battle Creek | 1.0 mi above Mouth, AK
    Resaca del Rancho Viejo, Brownsville, TX > Resaca del Rancho Viejo | Brownsville, TX
    Canon Brake(nr Bayou Meto) nr Humphrey, AR > Canon Brake (near Bayou Meto) | near Humphrey, AR
    White River (IN) near Worthington > White River (IN) | near Worthington
    MCEWEN POND > McEwen Pond |`);
});

test('forks and branches are spelled out however they are shortened', () => {
  assertNames(`
    NF SOLOMON R AT GLADE, KS > North Fork Solomon River | at Glade, KS
    N F SHENANDOAH RIVER AT COOTES STORE, VA > North Fork Shenandoah River | at Cootes Store, VA
    S.B. KALAMAZOO RIVER NEAR ALBION, MI > South Branch Kalamazoo River | near Albion, MI
    N FK L HUMBOLDT RV NR PARADISE VLY NV > North Fork Little Humboldt River | near Paradise Valley, NV
    WF OF NB CHICAGO RIVER AT NILES, IL > West Fork of North Branch Chicago River | at Niles, IL`);
});

test('an abbreviation with several meanings is read from its neighbors', () => {
  assertNames(`
    ST JOHNS R AT MAIN ST NR ST AUGUSTINE FL > St. Johns River | at Main Street near St. Augustine, FL
    LAKE ST CLAIR ABV ST HWY 29, MI > Lake St. Clair | above State Highway 29, MI
    SHELL CR ON CR 764 NR FT. OGDEN FL > Shell Creek | on County Road 764 near Fort Ogden, FL
    TRACE BR AT DIKE RD BR NR MT PLEASANT MT > Trace Branch | at Dike Road Bridge near Mount Pleasant, MT
    TEMESCAL C AB MAIN ST A CORONA CA > Temescal Creek | above Main Street at Corona, CA
    EEL R A FERNBRIDGE CA > Eel River | at Fernbridge, CA
    OHIO R US OF L&D NO. 5 AT U.S. HWY 17, KY > Ohio River | upstream of Lock and Dam No. 5 at US Highway 17, KY
    HUNT R 250 FT DS FRY BRK AT CO RD 8, CO. > Hunt River | 250 ft downstream Fry Brook at County Road 8, CO`);
});

test('initials, codes and doubtful abbreviations stay as published', () => {
  assertNames(`
    C-1 CANAL ABOVE S-72 NR I-95, FL > C-1 Canal | above S-72 near I-95, FL
    SALT CREEK AT R STREET AT LINCOLN, NE > Salt Creek | at R Street at Lincoln, NE
    BARK RIVER AT HWY C NR ROME, WI > Bark River | at Highway C near Rome, WI
    HOWARD A HANSON RESERVOIR NEAR PALMER, WA > Howard A Hanson Reservoir | near Palmer, WA
    RIO HONDO AT DIAMOND A RANCH, NM > Rio Hondo | at Diamond A Ranch, NM
    SNAKE RIVER AT McDUFF RAPIDS, ID > Snake River | at McDuff Rapids, ID
    MCKENZIE RIVER ABV HAYDEN BR, OR > McKenzie River | above Hayden Br, OR
    L. Cataouatche at Whiskey Canal, LA > L. Cataouatche | at Whiskey Canal, LA`);
});

test('states are told from words that look like them', () => {
  assertNames(`
    MILL CREEK IN LA PORTE IN > Mill Creek | in La Porte, IN
    BAYOU DE LOUTRE AT LA 33 NR DE RIDDER LA > Bayou de Loutre | at LA 33 near De Ridder, LA
    Platte River near Duncan, Nebr. > Platte River | near Duncan, NE
    CONCHAS LAKE AT CONCHAS DAM N. MEX. > Conchas Lake | at Conchas Dam, NM
    COLORADO RIVER BELOW PARKER DAM, AZ-CA > Colorado River | below Parker Dam, AZ-CA
    Missouri River at Washington > Missouri River | at Washington
    Rock Creek at Elm Ct > Rock Creek | at Elm Ct
    Cache River at Marianna 2 NE > Cache River | at Marianna 2 NE`);
});

test('capitals follow the custom of each name', () => {
  assertNames(`
    O'BRIEN CREEK AT MOORE'S MILL NR MC HENRY, IL > O'Brien Creek | at Moore's Mill near McHenry, IL
    SF COEUR D ALENE RIVER AT 24TH ST, ID > South Fork Coeur d'Alene River | at 24th Street, ID
    RIO DE LA PLATA BLW LA PLATA DAM, PR > Rio de la Plata | below La Plata Dam, PR
    RÍO CAÑAS AT PEÑUELAS, PR > Río Cañas | at Peñuelas, PR
    EAST FORK DES MOINES RIVER AT THE FORKS, IA > East Fork Des Moines River | at The Forks, IA
    ʻIAO STR AT HE'EIA, MAUI, HI > ʻIao Stream | at He'eia, Maui, HI
    Caddo River at DeGray Dam (IN MLLW) > Caddo River | at DeGray Dam (in MLLW)`);
});

test('the full name joins river and place', () => {
  assert.equal(fullName('PIGEON R NR WATERVILLE, NC'), 'Pigeon River near Waterville, NC');
  assert.equal(fullName('Helemano Reservoir, Oahu, HI'), 'Helemano Reservoir, Oahu, HI');
  assert.equal(fullName('ANDREWS SPRING'), 'Andrews Spring');
  assert.equal(fullName(''), '');
});

test('stray spaces change nothing', async () => {
  const words = 'N F SOLOMON R BL ST. JOHN RD (UPPER) NR GLADE, KS'.split(' ');
  const gaps = fc.array(fc.constantFrom(' ', '   ', '\t', '\u00a0'), { minLength: 12, maxLength: 12 });
  const agrees = fc.property(gaps, (spaces) => {
    const spaced = words.map((word, index) => spaces[index] + word).join('');
    assert.deepEqual(displayName(`${spaced} `), displayName(words.join(' ')));
  });
  await fc.assert(agrees, RUNS);
});

test('any text gives a tidy name that keeps every digit', async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ' ',
      ' ',
      ', ',
      '.',
      '(',
      ')',
      '/',
      '@',
      'ST',
      'NR',
      'A',
      'MI',
      'N',
      'WA',
      '12',
      'constructor',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const digits = (text) => text.replace(/\D/g, '');
  const isTidy = fc.property(fc.array(piece, { maxLength: 20, size: 'max' }), (pieces) => {
    const name = fullName(pieces.join(''));
    assert.doesNotMatch(name, /^ | $| {2}|undefined/);
    assert.equal(digits(name), digits(pieces.join('')));
  });
  await fc.assert(isTidy, RUNS);
});
