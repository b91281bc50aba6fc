import { expect, type Locator, type Page } from '@playwright/test';

import type { ServerProcess } from '../../test/support/server_process';

/** One phone: the preview in a browser context with its own SQLite file and storage. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly server: ServerProcess,
  ) {}

  /** Starts or restarts the app. A `linkPath` such as `/c/<id>` acts as the launch link. */
  async launch(linkPath = '/'): Promise<void> {
    await this.page.goto(`${linkPath}?server=${encodeURIComponent(this.server.url)}`);
  }

  /** Completes the sign-in screen and waits until it has closed. */
  async signIn(email: string): Promise<void> {
    await this.page.getByLabel('E-mail address').fill(email);
    await this.tap('Send me a code');
    const codeInput = this.page.getByLabel('Sign-in code');
    await codeInput.waitFor();
    await codeInput.fill(await this.server.readSignInCode(email));
    await expect(codeInput).toBeHidden();
  }

  /** Cuts the network. The app's own files stay available, as they do on a phone. */
  async goOffline(): Promise<void> {
    const context = this.page.context();
    await context.route(`${new URL(this.page.url()).origin}/**`, async (route) => {
      await route.fulfill({ response: await route.fetch() });
    });
    // Chromium treats a page that a route fulfilled as public, and keeps it from the local server.
    await context.grantPermissions(['local-network-access']);
    await context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** A string matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that are mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Opens the collection, container or item whose row starts with `name`. */
  async open(name: string): Promise<void> {
    await this.tap(new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|\\s|$)`));
  }
}
