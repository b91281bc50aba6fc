import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ERROR_STATUSES } from '@domain/error_codes';
import type { Acknowledgement } from '@domain/protocol';

import type { User } from '@/api/auth';

import { MemoryCollection, Refusal } from './memory_collection';

const EPOCH = 'memory';
const UUID_PATTERN = /[0-9a-f-]{36}/;

/**
 * A stand-in for the API that serves one user's collections and items from memory. It honours
 * versions, idempotency keys and feed cursors; test/contract holds it to the real server's behaviour.
 */
export class MemoryServer {
  private readonly collections = new Map<string, MemoryCollection>();
  private readonly acknowledgements = new Map<unknown, Acknowledgement>();

  constructor(private readonly user: User) {}

  /** Pass it to `createApiClient`. */
  readonly adapter: AxiosAdapter = async (config) => {
    const respond = (status: number, body: object) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      return respond(200, this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, details } = error;
      const response = respond(ERROR_STATUSES[code], { code, message, details });
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    }
  };

  private handleRequest({
    method = '',
    url = '',
    headers,
    params,
    data,
  }: InternalAxiosRequestConfig): object {
    const id = UUID_PATTERN.exec(url)?.[0] ?? '';
    const route = `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`;
    if (method === 'get') return this.handleRead(route, id, params?.cursor);

    if ((headers.get('sync-epoch') ?? EPOCH) !== EPOCH) throw new Refusal('epoch_changed');
    const key = headers.get('idempotency-key');
    const replayed = this.acknowledgements.get(key);
    if (replayed) return replayed;
    const result = this.handleWrite(route, id, data ?? JSON.stringify(params ?? {}));
    const { revision, previousVersion, version } = result;
    if (key) this.acknowledgements.set(key, { revision, previousVersion, version });
    return result;
  }

  private handleRead(route: string, id: string, cursor?: string): object {
    switch (route) {
      case 'GET /health':
        return { status: 'ok' };
      case 'GET /collections':
        return {
          collections: Array.from(this.collections.values(), (collection) =>
            collection.getSummary(),
          ),
          epoch: EPOCH,
        };
      case 'GET /collections/:id/changes':
        return { ...this.getCollection(id).readChanges(cursor), epoch: EPOCH };
      default:
        throw new Refusal('not_found');
    }
  }

  private handleWrite(route: string, id: string, json: string): Acknowledgement {
    const input = JSON.parse(json);
    switch (route) {
      case 'POST /collections':
        if (this.collections.has(input.id)) throw new Refusal('duplicate_id');
        this.collections.set(input.id, new MemoryCollection(this.user, input));
        return this.getCollection(input.id).getSummary();
      case 'POST /items':
        return this.getCollection(input.collectionId).createItem(input);
      case 'PATCH /items/:id':
        return this.getCollectionOfItem(id).updateItem(id, input);
      case 'POST /items/:id/quantity':
        return this.getCollectionOfItem(id).adjustItemQuantity(id, input.delta);
      case 'DELETE /items/:id':
        return this.getCollectionOfItem(id).deleteItem(id, input.deletionId);
      default:
        throw new Refusal('not_found');
    }
  }

  private getCollection(id = ''): MemoryCollection {
    const collection = this.collections.get(id);
    if (!collection) throw new Refusal('not_found');
    return collection;
  }

  private getCollectionOfItem(itemId: string): MemoryCollection {
    return this.getCollection(
      [...this.collections].find(([, collection]) => collection.hasItem(itemId))?.[0],
    );
  }
}
