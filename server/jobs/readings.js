// The jobs that keep the store of readings, made from the list of networks.
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { RECHECK_EVERY, SWEEP_LOOKS_EVERY } from '../domain/readings/upkeep.js';

function networkJobs({ networks, readings, gauges }, network, settings) {
  const isFirst = network === networks.first;
  const isSwept = network.keptWhole && settings.fill === 'country';
  const mapJob = `${networks.first.id}Latest`;
  const named = (kind) => network.id + kind;
  const job = (kind, everyMs, run, more) => ({
    name: named(kind),
    everyMs,
    run: () => run(network),
    after: named('Latest'),
    optional: true,
    ...more,
  });

  async function refreshLatest() {
    await readings.refreshLatest(network);
    await gauges.prepareNationalAnswers();
  }

  return [
    // The first network's map comes first. Without it there is no telling which of another's sites are twins.
    job('Catalog', DAY, readings.refreshCatalog, {
      after: isFirst ? null : `${networks.first.id}Medians`,
      yieldsTo: isFirst ? null : mapJob,
      optional: !isFirst,
    }),
    job('Latest', network.latestEveryMs, refreshLatest, {
      after: named('Catalog'),
      atStart: isFirst,
      optional: !isFirst,
    }),
    // It follows the first trends, so that a sensor's dip is recognized before any gauge gets a class.
    isFirst && job('Medians', DAY, readings.fetchFirstMedians, { optional: false }),
    // Each site's normals are due weekly. Looking more often takes in new sites and short answers.
    network.normals &&
      job('Normals', 5 * MINUTE, readings.refreshNormals, {
        after: named(isFirst ? 'Medians' : 'Latest'),
        yieldsTo: mapJob,
      }),
    job(
      'Fill',
      5 * MINUTE,
      readings.fill,
      network.keptWhole && { follows: ['Latest', 'Sweep', 'Recheck'].map(named) },
    ),
    isSwept && job('Sweep', SWEEP_LOOKS_EVERY, readings.sweep),
    isSwept && job('Recheck', RECHECK_EVERY, readings.recheck),
  ].filter(Boolean);
}

export const readingsJobs = ({ networks, readings, gauges, charts }, settings) => [
  ...networks.all.flatMap((network) => networkJobs({ networks, readings, gauges }, network, settings)),
  { name: 'purgeReadings', everyMs: 6 * HOUR, purges: true, run: readings.purge },
  { name: 'purgeCharts', everyMs: DAY, purges: true, run: charts.purge },
];
