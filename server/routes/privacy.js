// The privacy policy that the stores ask for. docs/privacy.md has the same facts in full: change both together.
import { html, sendPage } from './page.js';

const policy = (contact) => html`
  <h1>Privacy policy</h1>
  <p>
    Creekword has no accounts, ads or analytics, and sells nothing about you. Your logbook and your exact
    position are never sent to our server.
  </p>

  <h2>What stays on your phone</h2>
  <ul>
    <li>
      Your position. The app reads it only while it is open, to find gauges near you and to check that you are
      at the water when you post.
    </li>
    <li>Your logbook, private reports, saved places and settings.</li>
  </ul>
  <p>
    None of this is in your phone’s cloud backup, and removing the app erases it. A backup or export is a
    plain file that goes wherever you send it.
  </p>

  <h2>What our server sees</h2>
  <p>
    Like any server, it sees your IP address and what you ask for: the gauges that you open or keep as
    favorites, and the areas that you view, save or stand in. An area is about 3 miles wide, and no finer
    position is ever sent. Addresses are counted in memory for up to two hours, to limit abuse. They are not
    logged, and neither is what you looked at.
  </p>

  <h2>Reports</h2>
  <ul>
    <li>
      For 72 hours, anyone can read a report’s words, weather, time, and its gauge or area. It has no name,
      photo or exact spot. After that it is erased.
    </li>
    <li>
      It is stored with a scrambled form of a random key from your phone, which lets you delete it and limits
      how often one phone can post.
    </li>
    <li>
      Deleting a report erases its words at once. Its place, time and scrambled key stay for up to a day, for
      that limit.
    </li>
    <li>
      A flag is kept as long as its report, with a scrambled key and one byte worked out from your address, so
      that it counts once. Neither can be traced back to you.
    </li>
  </ul>

  <h2>Notifications</h2>
  <ul>
    <li>Nothing about notifications leaves your phone until you turn one on.</li>
    <li>
      Our server then holds the gauges, ranges and levels that you chose, your units and time zone, what it
      has told you, the day that you last opened the app, and your phone’s push address. These are stored
      under a scrambled random key of their own, apart from your reports.
    </li>
    <li>
      Each message is carried by Expo, then by Apple or Google. They can read it, and they keep an identifier
      for your phone. See <a href="https://expo.dev/privacy">Expo’s privacy policy</a>.
    </li>
    <li>
      Turning off the last one, or the switch in Settings, erases all of this from our server. So does a year
      without opening the app, or a message that finds the app removed.
    </li>
  </ul>

  <h2>Other services</h2>
  <ul>
    <li>
      The map under the gauges comes straight from Google, which sees your IP address and the places that you
      view, and collects device and user IDs and interaction, crash and performance data. See
      <a href="https://policies.google.com/privacy">Google’s privacy policy</a>.
    </li>
    <li>River and weather data are fetched by our server. Their sources never see your phone.</li>
  </ul>

  ${
    contact &&
    html`<h2>Contact</h2>
      <p>${contact}</p>`
  }
`;

export function privacyRoutes(router, { settings }) {
  router.get('/privacy', (_req, res) =>
    sendPage(res, { title: 'Creekword’s privacy policy', body: policy(settings.contact) }),
  );
}
