import { type Credentials, credentialsSchema } from '@/api/auth';
import type { CoreServices } from '@/services/core_services';

type StorageServices = Pick<
  CoreServices,
  'serverUrl' | 'secureStorage' | 'settingsStorage' | 'createId'
>;

/** A token is only ever read back for the server that issued it. */
function getCredentialsKey(serverUrl: string): string {
  return `session.${serverUrl.replace(/[^\w.-]/g, '_')}`;
}

export async function readSession(services: StorageServices): Promise<Credentials | null> {
  const json = await services.secureStorage.getItem(getCredentialsKey(services.serverUrl));
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function storeSession(services: StorageServices, credentials: Credentials): Promise<void> {
  const key = getCredentialsKey(services.serverUrl);
  return services.secureStorage.setItem(key, JSON.stringify(credentials));
}

export function deleteSession(services: StorageServices): Promise<void> {
  return services.secureStorage.removeItem(getCredentialsKey(services.serverUrl));
}

/**
 * Each server and account has its own file. The account is identified by its address and not by its
 * id, so that a user whom a server restore lost signs up again and still has the unsent data.
 */
export async function getDatabaseFileName(
  { serverUrl, settingsStorage, createId }: StorageServices,
  email: string,
): Promise<string> {
  const key = `database:${serverUrl}:${email.toLowerCase()}`;
  const storedName = await settingsStorage.getItem(key);
  if (storedName !== null) return storedName;
  const fileName = `${createId()}.db`;
  await settingsStorage.setItem(key, fileName);
  return fileName;
}
