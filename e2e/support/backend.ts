import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { JsonClient } from './jsonClient';
import { findFreePorts, LOOPBACK_HOST, runServerModule, ServerProcess } from './serverProcess';

const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? 'postgresql://127.0.0.1:5432/postgres';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The dev server and the cabinet simulator, on free ports and a database of their own. */
export class Backend {
  apiUrl = '';
  simulatorUrl = '';
  isClockAdvanced = false;
  private readonly databaseUrl: string;
  private processes: ServerProcess[] = [];

  constructor() {
    const databaseUrl = new URL(POSTGRES_URL);
    databaseUrl.pathname = `vitrine_e2e_${randomUUID().replaceAll('-', '')}`;
    this.databaseUrl = databaseUrl.href;
  }

  /** An API client without a token. */
  get api(): JsonClient {
    return new JsonClient(this.apiUrl);
  }

  get output(): string {
    return this.processes.map((serverProcess) => serverProcess.output).join('\n');
  }

  async start(): Promise<void> {
    await runServerModule(['dev.prepare_database', '--no-seed'], this.databaseUrl);
    const [apiPort, simulatorPort] = await findFreePorts(2);
    this.apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
    this.simulatorUrl = `http://${LOOPBACK_HOST}:${simulatorPort}`;
    this.isClockAdvanced = false;

    const server = new ServerProcess(
      [
        'dev.serve',
        `--host=${LOOPBACK_HOST}`,
        `--port=${apiPort}`,
        `--simulator-url=${this.simulatorUrl}`,
      ],
      this.databaseUrl,
    );
    const simulator = new ServerProcess(
      ['dev.simulator', `--port=${simulatorPort}`, `--server-url=${this.apiUrl}`],
      this.databaseUrl,
    );
    this.processes = [server, simulator];
    await server.waitUntilHealthy(this.apiUrl);
    await simulator.waitUntilHealthy(this.simulatorUrl);
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((serverProcess) => serverProcess.kill()));
    await runServerModule(['dev.prepare_database', '--drop'], this.databaseUrl);
  }

  /** Returns the mail sent to `email`, oldest first. */
  listMail(email: string): Promise<Mail[]> {
    return this.api.get(`/dev/mail?${new URLSearchParams({ to: email })}`);
  }

  /** Waits for a sign-in code sent to `email`, and returns the latest. */
  async readMailedCode(email: string): Promise<string> {
    const findCode = async () => (await this.listMail(email)).at(-1)?.text.match(/\d{6}/)?.[0];
    await expect.poll(findCode, { message: `sign-in code sent to ${email}` }).toBeDefined();
    return (await findCode())!;
  }

  /** Advances the server's clock and returns its new time. The browser's clock is unchanged. */
  async advanceClock(seconds: number): Promise<Date> {
    this.isClockAdvanced = true;
    const { now } = await this.api.post<{ now: string }>('/dev/clock', { advanceSeconds: seconds });
    return new Date(now);
  }

  /** Runs every scheduled job once. */
  async runJobs(): Promise<void> {
    await this.api.post('/dev/jobs/run');
  }
}
