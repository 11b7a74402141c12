// The files by which iOS and Android learn that this host's gauge links belong to the app.
import { APP_ID, GAUGE_PATH } from '../../rules/links.js';

export function appLinksRoutes(router, { settings: { appleAppId, androidCertSha256 } }) {
  const serve = (name, body) => router.get(`/.well-known/${name}`, (_req, res) => res.json(body));

  if (appleAppId) {
    const details = [{ appIDs: [appleAppId], components: [{ '/': `${GAUGE_PATH}*` }] }];
    serve('apple-app-site-association', { applinks: { details } });
  }
  if (androidCertSha256) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: androidCertSha256,
    };
    serve('assetlinks.json', [{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  }
}
