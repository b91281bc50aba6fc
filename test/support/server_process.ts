import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findFreePort } from './free_port';
import { createDatabaseUrl, dropDatabase } from './postgres';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;
const MAX_OUTPUT_LENGTH = 20_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SignedInUser {
  token: string;
  user: { id: string; email: string; displayName: string };
}

export interface ServerOptions {
  /** Another process whose database and storage directory this one shares. */
  peer?: ServerProcess;
  /** Adds the demo collections. */
  isSeeded?: boolean;
  environment?: Record<string, string>;
}

/** The server's dev entry point in a child process, on a database of its own. */
export class ServerProcess {
  readonly url: string;
  private child: ChildProcess | undefined;
  private output = '';

  private constructor(
    readonly port: number,
    readonly databaseUrl: string,
    readonly storageDirectory: string,
    private readonly options: ServerOptions,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async create(options: ServerOptions = {}): Promise<ServerProcess> {
    const server = new ServerProcess(
      await findFreePort(),
      options.peer?.databaseUrl ?? createDatabaseUrl(),
      options.peer?.storageDirectory ?? (await mkdtemp(path.join(tmpdir(), 'vitrine-storage-'))),
      options,
    );
    await server.start();
    return server;
  }

  get processId(): number | undefined {
    return this.child?.pid;
  }

  /** Starts the process, also after `stop`, and waits until `/health` succeeds. */
  async start(): Promise<void> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(this.port),
        PUBLIC_URL: this.url,
        DATABASE_URL: this.databaseUrl,
        STORAGE_DIRECTORY: this.storageDirectory,
        SEED: String(this.options.isSeeded ?? false),
        ...this.options.environment,
      },
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        this.output = (this.output + chunk).slice(-MAX_OUTPUT_LENGTH);
      });
    }
    this.child = child;

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.isHealthy())) {
      if (child.exitCode !== null || Date.now() > deadline) {
        child.kill('SIGKILL');
        throw new Error(`The server did not start on port ${this.port}:\n${this.output}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    const { child } = this;
    if (child?.kill(signal)) await once(child, 'exit');
    this.child = undefined;
  }

  /** Stops the process and deletes the data that it does not share with a peer. */
  async dispose(): Promise<void> {
    await this.stop();
    if (this.options.peer) return;
    await dropDatabase(this.databaseUrl);
    await rm(this.storageDirectory, { recursive: true, force: true });
  }

  /** The latest lines of standard output and standard error. */
  getOutput(): string {
    return this.output;
  }

  /** Sends a JSON request and throws unless it succeeds. */
  async request<Body>(
    method: string,
    route: string,
    token?: string,
    body?: unknown,
  ): Promise<Body> {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(this.url + route, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  }

  /** The messages that the SMTP stand-in received for `email`, oldest first. */
  async readMail(email: string): Promise<MailMessage[]> {
    const route = `/dev/mail?to=${encodeURIComponent(email)}`;
    return (await this.request<{ messages: MailMessage[] }>('GET', route)).messages;
  }

  async readSignInCode(email: string): Promise<string> {
    const message = (await this.readMail(email)).findLast(({ subject }) => /code/i.test(subject));
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  async signIn(email: string): Promise<SignedInUser> {
    await this.request('POST', '/auth/code', undefined, { email });
    const code = await this.readSignInCode(email);
    return this.request('POST', '/auth/verify', undefined, { email, code });
  }

  private isHealthy(): Promise<boolean> {
    return this.request('GET', '/health').then(
      () => true,
      () => false,
    );
  }
}
