import Papa from 'papaparse';
import { observedCode, OFFICES, thresholdOf, zoneOf } from './documents.js';

/** NOAA's all-gauges CSV. The real one has more columns, and they change, so a reader must go by the header. */
export function reportOf(noaaGauges) {
  const rows = noaaGauges.all().map((gauge) => {
    const stages = noaaGauges.floodStages(gauge);
    return {
      'location name': gauge.name,
      'nws shef id': gauge.lid,
      'location type': '',
      // The only known copy has lost its leading zeros.
      'usgs id': gauge.usgsId.replace(/^0+/, ''),
      latitude: gauge.site.lat,
      longitude: gauge.site.lon,
      wfo: OFFICES.wfo.abbreviation,
      rfc: OFFICES.rfc.abbreviation,
      state: gauge.site.stateCd,
      county: '',
      timezone: zoneOf(gauge.site),
      'action stage': thresholdOf(gauge, stages, 'action'),
      'flood stage': thresholdOf(gauge, stages, 'minor'),
      'moderate flood stage': thresholdOf(gauge, stages, 'moderate'),
      'major flood stage': thresholdOf(gauge, stages, 'major'),
      'flood stage unit': 'ft',
      pedts: observedCode(gauge),
      'in service': gauge.inService ? 'TRUE' : 'FALSE',
      'forecast status': gauge.hasForecast
        ? 'Forecasts are issued routinely year-round.'
        : 'Forecasts are not available.',
      'attribution wording': gauge.usgsId ? 'US Geological Survey' : '',
    };
  });
  return `${Papa.unparse(rows)}\r\n`;
}
