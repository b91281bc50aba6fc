import { getStateFromPath } from '@react-navigation/native';

import type { RootStackParams } from './route_params';

const SCHEME_PREFIX = 'vitrine://';

const LINK_CONFIG = {
  screens: {
    Container: {
      path: 'c/:collectionId',
      // The phone also hands over links to the web view's other pages of a collection.
      alias: ['c/:collectionId/containers/:containerId', 'c/:collectionId/*'],
    },
    Item: 'c/:collectionId/items/:itemId',
    Invite: 'invites/:inviteId',
  },
};

type LinkedScreen = keyof typeof LINK_CONFIG.screens;

export type LinkRoute = {
  [Name in LinkedScreen]: { name: Name; params: RootStackParams[Name] };
}[LinkedScreen];

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The screen that a `vitrine://` link or a link to `serverUrl` opens; `null` for any other text. */
export function parseAppLink(url: string, serverUrl: string): LinkRoute | null {
  const lowerCaseUrl = url.toLowerCase();
  const prefix = [SCHEME_PREFIX, `${serverUrl.toLowerCase()}/`].find((candidate) =>
    lowerCaseUrl.startsWith(candidate),
  );
  if (prefix === undefined) return null;

  // The query is dropped, so that a link cannot set any other parameter of the screen.
  const path = lowerCaseUrl.slice(prefix.length).replace(/[?#].*$/, '');
  if (path.includes('%')) return null;
  const route = getStateFromPath(path, LINK_CONFIG)?.routes[0];
  if (!route?.params || !Object.values(route.params).every((id) => UUID_PATTERN.test(id))) {
    return null;
  }
  return { name: route.name, params: route.params } as LinkRoute;
}
