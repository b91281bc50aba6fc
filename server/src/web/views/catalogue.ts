import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import type { Field } from '../../domain/model.ts';
import { truncateText } from '../../domain/text.ts';
import { getPath, indexById } from '../../domain/tree.ts';
import { type Access, authorize } from '../../modules/collections/access.ts';
import { type ContainerNode, listContainers } from '../../modules/containers/summaries.ts';
import { listFields } from '../../modules/fields/reading.ts';
import { getCollectionPath, getContainerPath } from '../paths.ts';
import type { LinkPreview } from '../rendering.ts';
import { findUserId } from '../session.ts';

const PREVIEW_DESCRIPTION_LENGTH = 200;

export interface Link {
  label: string;
  href: string;
}

/** What every page of one collection needs, limited to what the visitor may see. */
export interface Catalogue {
  access: Access;
  collection: Access['collection'];
  collectionPath: string;
  fields: Field[];
  containers: ContainerNode[];
  containersById: Map<string, ContainerNode>;
}

export async function loadCatalogue(
  { database }: Context,
  request: FastifyRequest,
  collectionId: string,
): Promise<Catalogue> {
  const access = await authorize(database, findUserId(request), collectionId, 'view');
  const [fields, containers] = await Promise.all([
    listFields(database, access),
    listContainers(database, access),
  ]);
  return {
    access,
    collection: access.collection,
    collectionPath: getCollectionPath(collectionId),
    fields,
    containers,
    containersById: indexById(containers),
  };
}

/** Links from the collection down to `containerId`, both included. */
export function buildBreadcrumb(catalogue: Catalogue, containerId: string): Link[] {
  const { collection, containersById } = catalogue;
  return getPath(containersById, containerId).map(({ id, name }) => ({
    label: id === collection.id ? collection.name : name,
    href: getContainerPath(collection.id, id),
  }));
}

/** `France › Republic`, or the collection's name for the root container. */
export function formatContainerPath(catalogue: Catalogue, containerId: string): string {
  const labels = buildBreadcrumb(catalogue, containerId).map(({ label }) => label);
  return labels.slice(1).join(' › ') || catalogue.collection.name;
}

/** A private collection has no link preview. */
export function buildLinkPreview(
  { collection }: Catalogue,
  { description, imageUrl }: LinkPreview,
): LinkPreview | undefined {
  if (!collection.isPublic) return undefined;
  return { description: truncateText(description, PREVIEW_DESCRIPTION_LENGTH), imageUrl };
}
