import { stringify } from 'node:querystring';
import type { Photo } from '../domain/model.ts';

type Query = Record<string, string | number | string[] | undefined>;

/** Leaves out undefined and empty parameters. */
export function appendQuery(path: string, query: Query): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
  const queryString = stringify(Object.fromEntries(entries));
  return queryString === '' ? path : `${path}?${queryString}`;
}

export function getCollectionPath(collectionId: string): string {
  return `/c/${collectionId}`;
}

export function getContainerPath(collectionId: string, containerId: string): string {
  const collectionPath = getCollectionPath(collectionId);
  return containerId === collectionId
    ? collectionPath
    : `${collectionPath}/containers/${containerId}`;
}

export function getItemPath(collectionId: string, itemId: string): string {
  return `${getCollectionPath(collectionId)}/items/${itemId}`;
}

export function getSearchPath(collectionId: string, query: Query = {}): string {
  return appendQuery(`${getCollectionPath(collectionId)}/search`, query);
}

export function getSignInPath(nextPath: string): string {
  return appendQuery('/sign-in', { next: nextPath === '/' ? undefined : nextPath });
}

/** The link that opens `path` in the installed app. */
export function getAppUrl(path: string): string {
  return `vitrine:/${path}`;
}

/** The API's photo routes do not accept the site's cookie, so the site serves them under `/site`. */
export function getPhotoUrl(photo: Photo, variant: 'full' | 'thumbnail'): string {
  return photo.url === null && photo.sourceUrl
    ? photo.sourceUrl
    : `/site/photos/${photo.id}/${variant}`;
}
