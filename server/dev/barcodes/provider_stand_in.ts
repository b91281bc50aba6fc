import type { IncomingHttpHeaders } from 'node:http';

import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

import type { SourceSettings } from '../../src/integrations/barcodes/create_sources.ts';
import {
  buildFoodFactsResponse,
  buildMusicBrainzResponse,
  buildOpenLibraryResponse,
  buildUpcItemDbResponse,
  IMAGE_ORIGIN,
  KNOWN_CODES,
  RELEASE_ID,
} from './provider_responses.ts';

export type ProviderFault = 'hang' | { status: number; retryAfterSeconds?: number };

export interface ProviderStandIn {
  baseUrls: SourceSettings['baseUrls'];
  /** By provider name. A fault with a status answers with an HTML page. */
  faults: Map<string, ProviderFault>;
  requests: { providerName: string; url: string; headers: IncomingHttpHeaders }[];
  close(): Promise<void>;
}

interface ProviderRoute {
  Params: { code: string; id: string };
  Querystring: { product_type?: string; bibkeys: string; upc: string; query: string };
}

function registerProviderRoutes(app: FastifyInstance): void {
  function sendFoodFacts(reply: FastifyReply, code: string): FastifyReply {
    const { status, body } = buildFoodFactsResponse(code);
    return reply.status(status).send(body);
  }

  app.get<ProviderRoute>('/open_food_facts/api/v3/product/:code', ({ params, query }, reply) => {
    if (params.code !== KNOWN_CODES.shampoo) return sendFoodFacts(reply, params.code);
    if (query.product_type !== 'all') return sendFoodFacts(reply, '');
    return reply.redirect(`/open_beauty_facts/api/v3/product/${params.code}`);
  });
  app.get<ProviderRoute>('/open_beauty_facts/api/v3/product/:code', ({ params }, reply) =>
    sendFoodFacts(reply, params.code),
  );
  app.get<ProviderRoute>('/open_library/api/books.json', async ({ query }) =>
    buildOpenLibraryResponse(query.bibkeys),
  );
  app.get<ProviderRoute>('/upcitemdb/prod/:plan/lookup', async ({ query }) =>
    buildUpcItemDbResponse(query.upc),
  );
  app.get<ProviderRoute>('/musicbrainz/ws/2/release', async ({ query }) =>
    buildMusicBrainzResponse(query.query),
  );
  app.get<ProviderRoute>('/cover_art_archive/release/:id/front-500', ({ params }, reply) =>
    params.id === RELEASE_ID
      ? reply.redirect(`${IMAGE_ORIGIN}/record.jpg`, 307)
      : reply.status(404).send(),
  );
}

/** One local HTTP server that answers as every barcode provider, each under its own prefix. */
export async function startProviderStandIn(): Promise<ProviderStandIn> {
  const faults: ProviderStandIn['faults'] = new Map();
  const requests: ProviderStandIn['requests'] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('onRequest', ({ url, headers }, reply, done) => {
    const providerName = url.split('/')[1] ?? '';
    requests.push({ providerName, url, headers });
    const fault = faults.get(providerName);
    if (!fault) return done();
    if (fault === 'hang') return;
    if (fault.retryAfterSeconds) reply.header('retry-after', fault.retryAfterSeconds);
    reply.status(fault.status).type('text/html').send('<html><h1>Unavailable</h1></html>');
  });
  registerProviderRoutes(app);

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const baseUrls = {
    open_library: `${origin}/open_library`,
    open_food_facts: `${origin}/open_food_facts`,
    upcitemdb: `${origin}/upcitemdb`,
    musicbrainz: `${origin}/musicbrainz`,
    cover_art_archive: `${origin}/cover_art_archive`,
  };
  return { baseUrls, faults, requests, close: () => app.close() };
}
