// The jobs that keep the store of readings, made from the list of networks.
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { RECHECK_EVERY, SWEEP_LOOKS_EVERY } from '../domain/readings/upkeep.js';

function networkJobs({ networks, readings, gauges }, network, settings) {
  const isFirst = network === networks.first;
  const [catalog, latest] = [`${network.id}Catalog`, `${network.id}Latest`];
  const later = (name, everyMs, run, more) => ({
    name: network.id + name,
    everyMs,
    after: latest,
    optional: true,
    run: () => run(network),
    ...more,
  });
  const isSwept = network.keptWhole && settings.fill === 'country';

  return [
    {
      name: catalog,
      everyMs: DAY,
      // Until the first network's gauges are in, there is no telling which of another's are twins.
      after: isFirst ? undefined : `${networks.first.id}Latest`,
      optional: !isFirst,
      run: () => readings.refreshCatalog(network),
    },
    {
      name: latest,
      everyMs: network.latestEveryMs,
      atStart: isFirst,
      after: catalog,
      optional: !isFirst,
      async run() {
        await readings.refreshLatest(network);
        await gauges.prepareNationalAnswers();
      },
    },
    // Each site's normals are due weekly. Looking more often takes in new sites and short answers.
    // It follows the first trends, so that a sensor's dip is recognized before any gauge gets a class.
    network.normals && later('Normals', 5 * MINUTE, readings.refreshNormals, { optional: !isFirst }),
    later(
      'Fill',
      5 * MINUTE,
      readings.fill,
      network.keptWhole && {
        follows: [latest, `${network.id}Sweep`, `${network.id}Recheck`],
      },
    ),
    isSwept && later('Sweep', SWEEP_LOOKS_EVERY, readings.sweep),
    isSwept && later('Recheck', RECHECK_EVERY, readings.recheck),
  ].filter(Boolean);
}

export const readingsJobs = ({ networks, readings, gauges, charts }, settings) => [
  ...networks.all.flatMap((network) => networkJobs({ networks, readings, gauges }, network, settings)),
  { name: 'purgeReadings', everyMs: 6 * HOUR, purges: true, run: readings.purge },
  { name: 'purgeCharts', everyMs: DAY, purges: true, run: charts.purge },
];
