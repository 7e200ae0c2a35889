import { Router } from 'express';

import type { Config } from '../config.js';

const APP_LINK_PATHS = ['/sign-in', '/invite', '/titles/*', '/creators/*'];

/** Serves the files with which iOS and Android verify that this site's links may open the app. */
export function createAppLinkRouter({ appId, appleTeamId, androidFingerprints }: Config): Router {
  const router = Router();
  if (appleTeamId) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    router.get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json({
        applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] },
      }),
    );
  }
  if (androidFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidFingerprints,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) =>
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
  return router;
}
