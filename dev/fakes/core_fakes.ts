import type {
  AppStateService,
  BackButtonService,
  HapticEffect,
  HapticsService,
  KeyValueStorage,
  LinkService,
  NetworkService,
  PrinterService,
  SystemService,
  Unsubscribe,
} from '@/services/core_services';

class EventSource<Value> {
  protected readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  protected emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}

export class FakeNetwork extends EventSource<boolean> implements NetworkService {
  private isConnected = true;

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.emit(isOnline);
  }
}

export class FakeAppState extends EventSource<boolean> implements AppStateService {
  private isActive = true;

  isForeground(): boolean {
    return this.isActive;
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.emit(isForeground);
  }
}

export class FakeLinks extends EventSource<string> implements LinkService {
  initialUrl: string | null = null;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  openLink(url: string): void {
    this.emit(url);
  }
}

export class FakeBackButton extends EventSource<void> implements BackButtonService {
  press(): void {
    [...this.listeners].at(-1)?.();
  }
}

export class MemoryStorage implements KeyValueStorage {
  private readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}

export class FakeHaptics implements HapticsService {
  readonly effects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}

export interface PrintJob {
  html: string;
  /** Set for a PDF. */
  fileName?: string;
}

/** Records each job, and passes it to its subscribers. */
export class FakePrinter extends EventSource<PrintJob> implements PrinterService {
  readonly jobs: PrintJob[] = [];

  async print(html: string): Promise<void> {
    this.addJob({ html });
  }

  async saveAsPdf(html: string, fileName: string): Promise<void> {
    this.addJob({ html, fileName });
  }

  private addJob(job: PrintJob): void {
    this.jobs.push(job);
    this.emit(job);
  }
}

export type SystemRequest =
  { type: 'shareText'; text: string } | { type: 'openUrl'; url: string } | { type: 'openSettings' };

/** Records each request, and passes it to its subscribers. */
export class FakeSystem extends EventSource<SystemRequest> implements SystemService {
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.emit({ type: 'shareText', text });
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.emit({ type: 'openUrl', url });
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    this.emit({ type: 'openSettings' });
  }
}
