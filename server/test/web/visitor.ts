import type { LightMyRequestResponse } from 'fastify';
import type { TestServer } from '../support/test_server.ts';

export interface Visitor {
  openPage(url: string): Promise<LightMyRequestResponse>;
  submitForm(
    url: string,
    values: Record<string, string>,
    origin?: string,
  ): Promise<LightMyRequestResponse>;
}

/** A browser, which holds the session cookie of `user` or is anonymous. */
export function createVisitor(server: TestServer, user?: { token: string }): Visitor {
  const cookies: Record<string, string> = user ? { vitrine_session: user.token } : {};
  return {
    openPage: (url) => server.app.inject({ url, cookies }),
    submitForm: (url, values, origin = server.context.settings.publicUrl) =>
      server.app.inject({
        method: 'POST',
        url,
        cookies,
        headers: { origin, 'content-type': 'application/x-www-form-urlencoded' },
        payload: new URLSearchParams(values).toString(),
      }),
  };
}

/** The names of the listed items and containers, in page order. */
export function readNames(response: LightMyRequestResponse): string[] {
  const matches = response.body.matchAll(/class="item-name[^"]*">(.*?)<\/span>/gs);
  return [...matches].map(([, html = '']) => html.replace(/<\/?mark>/g, '').trim());
}
