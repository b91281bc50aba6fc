import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { requireFound } from '../../http/api_error.ts';

/** The paths that open in the app where it is installed. */
const APP_LINK_PATHS = ['/c/*', '/invites/*'];

const ROUTE_OPTIONS = { config: { policy: 'public' }, schema: { hide: true } } as const;

export function registerAppAssociationRoutes(app: App, { appIdentities }: Context): void {
  app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, async () => {
    const { teamId, bundleId } = requireFound(appIdentities.ios, 'An iOS app identity');
    const appIds = [`${teamId}.${bundleId}`];
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    return {
      webcredentials: { apps: appIds },
      applinks: { details: [{ appIDs: appIds, components }] },
    };
  });

  app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () => {
    const android = requireFound(appIdentities.android, 'An Android app identity');
    return [
      {
        relation: [
          'delegate_permission/common.get_login_creds',
          'delegate_permission/common.handle_all_urls',
        ],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ];
  });
}
