// Values are held in cfs, feet, °C, meters, km/h and mm. `units` is `{flowUnit, heightUnit}`.
const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
const CMS_PER_CFS = 0.0283168;
const MM_PER_INCH = 25.4;

export const US_UNITS = { flowUnit: 'cfs', heightUnit: 'ft' };

const isMetric = (units) => units.heightUnit === 'm';
const flowFactor = (units) => (units.flowUnit === 'cms' ? CMS_PER_CFS : 1);
const heightFactor = (units) => (isMetric(units) ? METERS_PER_FOOT : 1);

/** "1,430" or "4.61", and never "-0". */
export function formatNumber(value, decimals = 0) {
  const digits = Math.abs(value).toFixed(decimals);
  const [whole, fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

// Three significant figures below 100, as USGS publishes, so that a trickle never rounds to 0.
const formatFlowNumber = (value) =>
  Math.abs(value) >= 100 ? formatNumber(value) : String(Number(value.toPrecision(3)));

/** What a gauge measures: its unit, conversion to and from the user's units, and a converted value as text. */
export const MEASURES = {
  flow: {
    unit: (units) => (units.flowUnit === 'cms' ? 'm³/s' : 'cfs'),
    toShown: (cfs, units) => cfs * flowFactor(units),
    fromShown: (shown, units) => shown / flowFactor(units),
    format: formatFlowNumber,
  },
  height: {
    unit: (units) => units.heightUnit,
    toShown: (feet, units) => feet * heightFactor(units),
    fromShown: (shown, units) => shown / heightFactor(units),
    format: (shown) => formatNumber(shown, 2),
  },
  temperature: {
    unit: (units) => (isMetric(units) ? '°C' : '°F'),
    toShown: (celsius, units) => (isMetric(units) ? celsius : celsius * 1.8 + 32),
    fromShown: (shown, units) => (isMetric(units) ? shown : (shown - 32) / 1.8),
    format: (shown) => formatNumber(shown, 1),
  },
  turbidity: {
    unit: () => 'FNU',
    toShown: (fnu) => fnu,
    fromShown: (fnu) => fnu,
    format: (fnu) => formatNumber(fnu, Math.abs(fnu) < 10 ? 1 : 0),
  },
};

/** `{number: '5,670', unit: 'cfs'}` */
export function measureParts(param, value, units) {
  const measure = MEASURES[param];
  return { number: measure.format(measure.toShown(value, units)), unit: measure.unit(units) };
}

/** "5,670 cfs", "4.61 ft" or "54.5°F". */
export function formatMeasure(param, value, units) {
  const { number, unit } = measureParts(param, value, units);
  return param === 'temperature' ? number + unit : `${number} ${unit}`;
}

/** "650 ft", "3.7 mi" or "120 mi", or their metric kin. */
export function formatDistance(meters, units) {
  const metric = isMetric(units);
  if (metric && meters < 999.5) return `${formatNumber(meters)} m`;
  if (!metric && meters < 1000 * METERS_PER_FOOT) return `${formatNumber(meters / METERS_PER_FOOT)} ft`;
  const far = meters / (metric ? 1000 : METERS_PER_MILE);
  return `${formatNumber(far, far < 99.95 ? 1 : 0)} ${metric ? 'km' : 'mi'}`;
}

/** "0.4 sq mi" or "3,100 sq mi", to the two figures that a drainage area is known to. It never breaks. */
export function formatArea(sqMi, units) {
  const area = Number((isMetric(units) ? sqMi * (METERS_PER_MILE / 1000) ** 2 : sqMi).toPrecision(2));
  return `${area < 10 ? area : formatNumber(area)}\u00a0${isMetric(units) ? 'km²' : 'sq\u00a0mi'}`;
}

export const formatAirTemperature = (celsius, units) =>
  formatNumber(MEASURES.temperature.toShown(celsius, units)) + MEASURES.temperature.unit(units);

export const formatWind = (kph, units) =>
  isMetric(units) ? `${formatNumber(kph)} km/h` : `${formatNumber((kph * 1000) / METERS_PER_MILE)} mph`;

/** "0.35 in" or "9.0 mm". Rain too slight to show is "a trace". */
export function formatRain(mm, units) {
  const amount = isMetric(units) ? formatNumber(mm, mm < 10 ? 1 : 0) : formatNumber(mm / MM_PER_INCH, 2);
  return mm > 0 && Number(amount) === 0 ? 'a trace' : `${amount} ${isMetric(units) ? 'mm' : 'in'}`;
}
