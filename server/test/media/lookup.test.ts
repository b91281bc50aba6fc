import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { IMAGE_ORIGIN, KNOWN_CODES, RELEASE_ID } from '../../dev/barcodes/provider_responses.ts';
import { startProviderStandIn } from '../../dev/barcodes/provider_stand_in.ts';
import {
  barcodeLookups,
  barcodeSourcePauses,
  rateLimits,
} from '../../src/database/schema/index.ts';
import type { BarcodeSource } from '../../src/integrations/barcodes/barcode_source.ts';
import {
  createBarcodeSource,
  SOURCE_NAMES,
} from '../../src/integrations/barcodes/create_sources.ts';
import { createMediaIntegrations } from '../../src/integrations/media.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';

const UNKNOWN_CODE = '4006381333931';
const USER_AGENT = 'Vitrine/1.0 (operator@example.test)';

const providers = await startProviderStandIn();
afterAll(() => providers.close());
const sourceSettings = { userAgent: USER_AGENT, baseUrls: providers.baseUrls };
const barcodeLookup = { sources: [] as BarcodeSource[], timeoutMs: 5_000 };
const server = await startTestServer({ overrides: { barcodeLookup } });
const peer = await startTestServer({
  overrides: { barcodeLookup },
  databaseUrl: server.databaseUrl,
});
const user = await createUser(server);

function lookUp(code: string) {
  return user.request('GET', `/lookup/${code}`);
}

function listCalledProviders(): string[] {
  return providers.requests.map((request) => request.providerName);
}

beforeEach(async () => {
  barcodeLookup.sources = SOURCE_NAMES.map((name) => createBarcodeSource(name, sourceSettings));
  barcodeLookup.timeoutMs = 5_000;
  providers.faults.clear();
  providers.requests.length = 0;
  for (const table of [barcodeLookups, barcodeSourcePauses, rateLimits]) {
    await server.database.delete(table);
  }
});

describe('sources', () => {
  it('finds a UPC-A in Open Food Facts', async () => {
    expect((await lookUp('050000463916')).json()).toEqual({
      title: 'Cola 330 ml',
      description: 'Soft drink',
      imageUrl: `${IMAGE_ORIGIN}/cola.jpg`,
      attribution: expect.stringContaining('Open Food Facts'),
    });
  });

  it('follows the redirect of Open Food Facts for a non-food product', async () => {
    expect((await lookUp(KNOWN_CODES.shampoo)).json()).toMatchObject({
      title: 'Nettle shampoo',
      description: 'Meadow · 250 ml',
      imageUrl: null,
    });
  });

  it('composes a description for an Open Library book', async () => {
    expect((await lookUp(KNOWN_CODES.book)).json()).toMatchObject({
      title: 'The Salt Road',
      description: 'A. Writer · 1981',
      imageUrl: `${IMAGE_ORIGIN}/book.jpg`,
    });
  });

  it('takes the first HTTPS image of a UPCitemdb item', async () => {
    expect((await lookUp(KNOWN_CODES.tissues)).json()).toMatchObject({
      title: 'Tissues',
      imageUrl: `${IMAGE_ORIGIN}/missing.jpg`,
    });
  });

  it('uses the paid UPCitemdb plan when a key is set', async () => {
    const settings = { ...sourceSettings, upcItemDbKey: 'key' };
    barcodeLookup.sources = [createBarcodeSource('upcitemdb', settings)];
    await lookUp(KNOWN_CODES.tissues);
    expect(providers.requests).toMatchObject([
      { url: expect.stringContaining('/prod/v1/lookup'), headers: { user_key: 'key' } },
    ]);
  });

  it('returns the Cover Art Archive address of a MusicBrainz release', async () => {
    expect((await lookUp(KNOWN_CODES.record)).json()).toMatchObject({
      title: 'Night Ferry',
      description: 'The Harbour Trio',
      imageUrl: `${providers.baseUrls.cover_art_archive}/release/${RELEASE_ID}/front-500`,
    });
  });

  it('expands a UPC-E, and omits a cover that the archive lacks', async () => {
    expect((await lookUp('04252614')).json()).toMatchObject({
      title: 'Night Ferry',
      imageUrl: null,
    });
  });

  it('identifies itself to every provider', async () => {
    await lookUp(KNOWN_CODES.record);
    const userAgents = providers.requests.map((request) => request.headers['user-agent']);
    expect(new Set(userAgents)).toEqual(new Set([USER_AGENT]));
  });
});

describe('GET /lookup/:code', () => {
  it('rejects a wrong check digit without calling a source', async () => {
    const response = await lookUp('050000463917');
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_barcode']);
    expect(listCalledProviders()).toEqual([]);
  });

  it('stops at the first hit', async () => {
    await lookUp(KNOWN_CODES.tissues);
    expect(listCalledProviders()).toEqual(['open_food_facts', 'upcitemdb']);
  });

  it.each([UNKNOWN_CODE, '9780060929879'])('answers 404 when no source knows %s', async (code) => {
    const response = await lookUp(code);
    expect([response.statusCode, response.json().code]).toEqual([404, 'product_not_found']);
  });

  it('caches a hit for both forms of a UPC-A', async () => {
    await lookUp('050000463916');
    expect((await lookUp('0050000463916')).json().title).toBe('Cola 330 ml');
    expect(listCalledProviders()).toEqual(['open_food_facts']);
  });

  it('caches a miss', async () => {
    await lookUp(UNKNOWN_CODE);
    providers.requests.length = 0;
    expect((await lookUp(UNKNOWN_CODE)).statusCode).toBe(404);
    expect(listCalledProviders()).toEqual([]);
  });

  it.each([200, 404, 429, 503])(
    'reports an HTML page with status %i as unavailable',
    async (status) => {
      providers.faults.set('open_food_facts', { status });
      const response = await lookUp(KNOWN_CODES.cola);
      expect([response.statusCode, response.json().code]).toEqual([503, 'sources_unavailable']);
    },
  );

  it('does not cache a failure', async () => {
    providers.faults.set('open_food_facts', { status: 503 });
    await lookUp(KNOWN_CODES.cola);
    providers.faults.clear();
    expect((await lookUp(KNOWN_CODES.cola)).json().title).toBe('Cola 330 ml');
  });

  it('moves on to the next source after a timeout', async () => {
    barcodeLookup.timeoutMs = 1_500;
    providers.faults.set('open_food_facts', 'hang');
    expect((await lookUp(KNOWN_CODES.tissues)).json().title).toBe('Tissues');
  });

  it('does not call a source during its Retry-After', async () => {
    providers.faults.set('upcitemdb', { status: 429, retryAfterSeconds: 3600 });
    await lookUp(KNOWN_CODES.tissues);
    providers.faults.clear();
    expect((await lookUp(KNOWN_CODES.tissues)).json().code).toBe('sources_unavailable');
  });

  it('shares the quota of a source between server processes', async () => {
    const quotas = [{ requestCount: 1, windowSeconds: 3600 }];
    barcodeLookup.sources = [{ ...createBarcodeSource('upcitemdb', sourceSettings), quotas }];
    await lookUp(UNKNOWN_CODE);
    const response = await (
      await createUser(peer)
    ).request('GET', `/lookup/${KNOWN_CODES.tissues}`);
    expect(response.json().code).toBe('sources_unavailable');
    expect(listCalledProviders()).toEqual(['upcitemdb']);
  });

  it('fits a title into the limits of an item name', async () => {
    const product = { title: `A\0\n${'b'.repeat(200)}`, description: '', imageUrl: null };
    const source = createBarcodeSource('upcitemdb', sourceSettings);
    barcodeLookup.sources = [{ ...source, findProduct: async () => product }];
    expect((await lookUp(UNKNOWN_CODE)).json().title).toMatch(/^A b{117}.$/);
  });

  it('says that lookups are off when no source is configured', async () => {
    barcodeLookup.sources = [];
    expect((await lookUp(KNOWN_CODES.cola)).json().code).toBe('lookup_disabled');
  });
});

describe('BARCODE_SOURCES', () => {
  it('enables the listed sources in their order', () => {
    const environment = { BARCODE_SOURCES: 'upcitemdb, open_library' };
    const { sources } = createMediaIntegrations(environment, server.context).barcodeLookup;
    expect(sources.map((source) => source.name)).toEqual(['upcitemdb', 'open_library']);
  });

  it('rejects an unknown source name', () => {
    expect(() => createMediaIntegrations({ BARCODE_SOURCES: 'other' }, server.context)).toThrow(
      /BARCODE_SOURCES/,
    );
  });
});
