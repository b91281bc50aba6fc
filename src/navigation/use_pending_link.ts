import { useEffect, useMemo, useState } from 'react';

import type { Services } from '@/services/services';

import { type LinkRoute, parseAppLink } from './app_links';

export interface PendingLink {
  route: LinkRoute | null;
  clear: () => void;
}

/** Holds the most recent link, from a cold start or from later, until it has been opened. */
export function usePendingLink({ links, serverUrl }: Services): PendingLink {
  const [route, setRoute] = useState<LinkRoute | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const linkRoute = url && parseAppLink(url, serverUrl);
      if (linkRoute) setRoute(linkRoute);
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links, serverUrl]);

  return useMemo(() => ({ route, clear: () => setRoute(null) }), [route]);
}
