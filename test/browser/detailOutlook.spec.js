import { HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC_ID } from '../support/potomac.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';
import { choose, storedFavorites, UNITS } from './detailSupport.js';

function forecastAFlood(stack) {
  const { feeds, world } = stack;
  const inHours = (hours) => Date.now() + hours * HOUR;
  feeds.setForecast(POTOMAC_ID, {
    points: [
      { t: inHours(6), height: 6, flow: 30_000 },
      { t: inHours(30), height: 11.2, flow: 140_000 },
      { t: inHours(46), height: 8, flow: 70_000 },
    ],
  });
  feeds.setAlerts(world.site(POTOMAC_ID), [
    { event: 'Flood Watch', ends: inHours(40) },
    { event: 'Flash Flood Warning', ends: inHours(3), instruction: 'Move to higher ground now.' },
  ]);
  return stack.refreshFloods();
}

const IN_EACH_SYSTEM = {
  US: {
    flow: 'cfs',
    height: 'ft',
    degrees: '°F',
    rain: 'in',
    crest: '11.20 ft',
    minor: '10.00 ft',
    median: '7,400',
  },
  metric: {
    flow: 'm³/s',
    height: 'm',
    degrees: '°C',
    rain: 'mm',
    crest: '3.41 m',
    minor: '3.05 m',
    median: '210',
  },
};

for (const [system, shown] of Object.entries(IN_EACH_SYSTEM)) {
  test(`a gauge with every extra shows them in ${system} units`, async ({ page, app, stack }) => {
    await forecastAFlood(stack);
    await app.open({ path: `/gauge/${POTOMAC_ID}`, units: UNITS[system] });
    const [chart, key, facts, outlook] = ['chart', 'chart-key', 'chart-facts', 'outlook'].map((id) =>
      page.getByTestId(id),
    );

    await button(page, /^Flash Flood Warning until .*Also Flood Watch/).click();
    await expect(page.getByText('Move to higher ground now.')).toBeVisible();
    await expect(page.getByText(/^What: A Flood Watch/)).toBeVisible();
    await button(page, 'Close').click();

    await expect(page.getByTestId('judgment')).toContainText(
      /^Flash Flood Warning until .*, a minor flood\.NOAA, /,
    );
    await expect(page.getByTestId('judgment')).toContainText(`Forecast to crest at ${shown.crest}`);
    await expect(outlook).toContainText(`flood stage ${shown.minor}`);
    await expect(outlook).toContainText(new RegExp(`(No|A trace of|\\d ${shown.rain} of) rain forecast`));
    await expect(page.getByTestId('fine-print').getByRole('link', { name: 'Open-Meteo' })).toBeVisible();

    await expect(page.getByTestId('chart-forecast')).toHaveAttribute('stroke-dasharray', /\d/);
    await choose(page, '7 days');
    await expect(chart).toHaveAccessibleName(
      new RegExp(`^Gage height chart, 7 days\\. Latest [\\d.]+ ${shown.height} `),
    );
    await expect(chart).toContainText(`Crest ${shown.crest}Flood stage ${shown.minor}`);
    await expect(page.getByTestId('chart-flood').first()).toBeVisible();

    await choose(page, 'Flow');
    await expect(page.getByTestId('chart-usual')).toBeVisible();
    await expect(key).toContainText(`${shown.flow}Median ${shown.median} ${shown.flow}`);
    await expect(facts).toContainText(
      new RegExp(`Last 3 h.*Last 24 h−[\\d.]+ ${shown.flow}Water[\\d.]+${shown.degrees}`),
    );

    await choose(page, 'Temp');
    await expect(chart).toHaveAccessibleName(new RegExp(`^Water temperature chart.*${shown.degrees}`));
    await expect(facts).not.toContainText(shown.flow);
    await expect(page.locator('body')).not.toContainText(/\bsafe|null|NaN|undefined/i);

    await page
      .getByTestId('upstream')
      .getByRole('button', { name: new RegExp(`${shown.flow}, .*(Rising|Falling|Steady)`) })
      .first()
      .click();
    await expect(page).toHaveURL(new RegExp(stack.world.upstream(POTOMAC_ID).join('|')));
  });
}

test('the reading and its chart outlast every outside service, and nothing is called clear', async ({
  page,
  app,
  ownStack,
}) => {
  const failing = { kind: 'serverError' };
  const stack = await ownStack({ faults: { nws: failing, nldi: failing, weather: failing } });
  stack.feeds.setFault('usgs', failing);
  stack.feeds.setFault('nwps', { kind: 'hang' });
  await app.open({ stack, path: `/gauge/${POTOMAC_ID}` });

  await expect(page.getByTestId('reading')).toContainText('cfs');
  await expect(page.getByTestId('judgment')).toContainText(/^Flood alerts.* not checked/);
  await expect(page.getByText('Some readings are missing')).toBeVisible();
  await expect(page.getByTestId('chart')).toBeVisible();
  await expect(page.getByTestId('fine-print')).toContainText(/: river forecast, rain, upstream gauges\./);
  await expect(page.locator('body')).not.toContainText(/No flood alerts|No forecast|No rain|Offline/);
});

test('one failing part leaves the others, and stages from another datum are left out', async ({
  page,
  app,
  stack,
}) => {
  stack.feeds.setForecast(POTOMAC_ID, { datumFt: 120 });
  await stack.refreshFloods();
  stack.feeds.setFault('weather', { kind: 'serverError' });
  await app.open({ path: `/gauge/${POTOMAC_ID}` });
  await expect(page.getByTestId('fine-print')).toContainText('Unavailable right now: rain.');
  await expect(page.getByTestId('fine-print')).toContainText('No flood alerts at the gauge as of');
  await expect(page.getByTestId('upstream')).toBeVisible();
  await expect(page.getByTestId('chart-key')).toContainText('Forecast');
  await choose(page, 'Height');
  await expect(page.getByTestId('chart-key')).toBeHidden();
});

test('a favorite’s line, alerts and outlook are saved unopened, and an alert outlasts its end offline', async ({
  page,
  app,
  stack,
}) => {
  await forecastAFlood(stack);
  await app.open({ path: '/favorites', stored: storedFavorites([stack.world.site(POTOMAC_ID)]) });
  const row = button(page, /^Potomac River/);
  await expect(row).toHaveAccessibleName(/Flash Flood Warning; minor flood by /);
  await untilSaved(app, ...COUNTRY, '/series', '/outlook', '/alerts');

  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 4 * HOUR);
  await app.restart();
  await expect(row).toHaveAccessibleName(/Flash Flood Warning as of .*; minor flood by /);
  await expect(row.getByTestId('sparkline')).toBeAttached();
  await row.click();
  await expect(page.getByTestId('alerts')).toContainText(
    /Flash Flood Warning when last checked.*Flood Watch/,
  );
  await expect(page.getByTestId('judgment')).toContainText('Forecast to crest at 11.20 ft');
  await expect(page.getByTestId('fine-print')).toContainText('Flood alerts were last checked at');
  await expect(page.getByText(/^Chart as of /)).toBeVisible();
});
