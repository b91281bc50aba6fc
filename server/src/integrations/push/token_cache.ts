export interface TokenCache {
  /** Concurrent callers share one token request. A failed request is not cached. */
  getToken(): Promise<string>;
  /** Discards `token` unless a newer token has already replaced it. */
  invalidateToken(token: string): void;
}

export function createTokenCache(
  requestToken: () => Promise<string>,
  lifetimeMs: number,
): TokenCache {
  let cached: { token: string; expiresAt: number } | undefined;
  let pendingRequest: Promise<string> | undefined;

  async function renewToken(): Promise<string> {
    try {
      const token = await requestToken();
      cached = { token, expiresAt: Date.now() + lifetimeMs };
      return token;
    } finally {
      pendingRequest = undefined;
    }
  }

  return {
    async getToken() {
      if (cached && Date.now() < cached.expiresAt) return cached.token;
      return (pendingRequest ??= renewToken());
    },
    invalidateToken(token) {
      if (cached?.token === token) cached = undefined;
    },
  };
}
