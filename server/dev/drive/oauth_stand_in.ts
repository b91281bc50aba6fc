import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

type Form = Record<string, string | undefined>;

/** Google's consent page and token endpoints. A code carries its own request, so no state is shared. */
export class OAuthStandIn {
  readonly issuedRefreshTokens: string[] = [];
  readonly revokedTokens = new Set<string>();
  private readonly accessTokens = new Set<string>();

  /** The address to which the consent page sends a user who grants `scope`. */
  grantAccess(authorizationUrl: string, scope?: string): URL {
    const query = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const code = Buffer.from(JSON.stringify({ ...query, scope: scope ?? query.scope })).toString(
      'base64url',
    );
    return new URL(
      `${query.redirect_uri}?${new URLSearchParams({ code, state: query.state ?? '' })}`,
    );
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  isAuthorized(authorizationHeader = ''): boolean {
    return this.accessTokens.has(authorizationHeader.replace('Bearer ', ''));
  }

  registerRoutes(app: FastifyInstance): void {
    app.post<{ Body: Form }>('/token', async ({ body }, reply) => {
      const grant = body.grant_type === 'refresh_token' ? this.refresh(body) : this.exchange(body);
      if (!grant) return reply.status(400).send({ error: 'invalid_grant' });
      const accessToken = randomUUID();
      this.accessTokens.add(accessToken);
      return { ...grant, access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
    });
    app.post<{ Body: Form }>('/revoke', async ({ body }) => {
      this.revokedTokens.add(body.token ?? '');
      return {};
    });
  }

  private refresh({ refresh_token: refreshToken }: Form): Form | null {
    return refreshToken && !this.revokedTokens.has(refreshToken) ? {} : null;
  }

  private exchange(form: Form): Form | null {
    const request = JSON.parse(Buffer.from(form.code ?? '', 'base64url').toString()) as Form;
    const challenge = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    if (challenge !== request.code_challenge || form.redirect_uri !== request.redirect_uri)
      return null;
    const refreshToken = randomUUID();
    this.issuedRefreshTokens.push(refreshToken);
    return { refresh_token: refreshToken, scope: request.scope };
  }
}
