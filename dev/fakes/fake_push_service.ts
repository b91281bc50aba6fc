import type { Unsubscribe } from '@/services/core_services';
import type { PushNotification, PushPermission, PushService } from '@/services/push_service';
import type { PushDevice } from '@domain/push';

export class FakePushService implements PushService {
  readonly platform = 'ios';
  isRegistered = false;
  permission: PushPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = 'granted';
  readonly device: PushDevice = {
    platform: this.platform,
    token: Math.random().toString(16).slice(2),
    isSandbox: true,
  };
  private readonly listeners = new Set<(notification: PushNotification) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async register(): Promise<PushDevice> {
    this.isRegistered = true;
    return this.device;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onNotification(listener: (notification: PushNotification) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitNotification(notification: PushNotification): void {
    for (const listener of this.listeners) listener(notification);
  }
}
