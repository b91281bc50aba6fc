import { z } from 'zod';
import { DriveError, type Drive } from './drive.ts';
import { GoogleDriveClient } from './google_drive_client.ts';
import {
  parseBody,
  requireSuccess,
  retryWhileUnavailable,
  sendRequest,
  type GoogleDriveSettings,
} from './google_requests.ts';

/** Covers only the files that this app creates. */
export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().default(''),
});

/** Google's OAuth flow for a web application client, with PKCE. */
export function createGoogleDrive(settings: GoogleDriveSettings): Drive {
  async function postForm(path: string, form: Record<string, string>): Promise<Response> {
    const body = new URLSearchParams(form);
    return requireSuccess(await sendRequest(settings.oauthUrl + path, { method: 'POST', body }));
  }

  async function requestTokens(
    grant: Record<string, string>,
  ): Promise<z.infer<typeof tokensSchema>> {
    const credentials = { client_id: settings.clientId, client_secret: settings.clientSecret };
    return parseBody(await postForm('/token', { ...grant, ...credentials }), tokensSchema);
  }

  return {
    buildAuthorizationUrl({ redirectUri, state, codeChallenge }) {
      const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: DRIVE_SCOPE,
        access_type: 'offline',
        prompt: 'consent',
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return `${settings.authorizationUrl}?${query}`;
    },

    async exchangeCode({ redirectUri, code, codeVerifier }) {
      const tokens = await retryWhileUnavailable(settings, () =>
        requestTokens({
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        }),
      );
      if (!tokens.scope.split(' ').includes(DRIVE_SCOPE)) {
        throw new DriveError('access_denied', `The grant lacks the scope ${DRIVE_SCOPE}.`);
      }
      return tokens.refresh_token ?? null;
    },

    async revokeToken(refreshToken) {
      await postForm('/revoke', { token: refreshToken });
    },

    createClient(refreshToken) {
      return new GoogleDriveClient(settings, async () => {
        const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
        return (await requestTokens(grant)).access_token;
      });
    },
  };
}
