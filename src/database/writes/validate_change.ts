import { eq, sum } from 'drizzle-orm';

import { MAX_FIELDS_PER_COLLECTION, MAX_ITEMS_PER_COLLECTION } from '@domain/limits';
import { hasPermission, type Permission } from '@domain/roles';
import {
  validateBulkAction,
  validateCollection,
  validateContainer,
  validateField,
  validateItem,
  validateItemPatch,
  validateTag,
} from '@domain/validation';
import type { ValidationIssue } from '@domain/validation_issue';

import type { Change } from '../change';
import { ChangeError } from '../change_error';
import { containerTotals } from '../schema/catalogue';
import { isMoveIntoItself } from './apply_container_change';
import type { CollectionRows } from './collection_rows';

function getRequiredPermission({ kind }: Change): Permission {
  if (kind === 'collection.watch') return 'view';
  if (kind === 'collection.delete') return 'deleteCollection';
  return kind === 'collection.update' || kind.startsWith('field.')
    ? 'manageCollection'
    : 'editContent';
}

async function checkPermission(rows: CollectionRows, change: Change): Promise<void> {
  if (change.kind === 'collection.create') return;
  const collection = await rows.getCollection();
  if (!collection) {
    throw new ChangeError('not_found', `Collection ${rows.collectionId} does not exist.`);
  }
  if (!hasPermission(collection.role, getRequiredPermission(change))) {
    throw new ChangeError('forbidden', `Role ${collection.role} does not allow ${change.kind}.`);
  }
}

async function checkContainerPosition(rows: CollectionRows, change: Change): Promise<void> {
  if (change.kind !== 'container.update' && change.kind !== 'container.delete') return;
  if (change.id === rows.collectionId) {
    throw new ChangeError('root_container', `${change.kind} does not apply to the root container.`);
  }
  const parentId = change.kind === 'container.update' ? change.properties.parentId : undefined;
  if (await isMoveIntoItself(rows, change.id, parentId)) {
    throw new ChangeError('container_cycle', `Container ${parentId} is inside ${change.id}.`);
  }
}

async function findIssues(rows: CollectionRows, change: Change): Promise<ValidationIssue[]> {
  const fields = await rows.fields.getAll();
  switch (change.kind) {
    case 'collection.create':
    case 'collection.update':
      return validateCollection(change.properties);
    case 'field.create':
      return validateField(change.properties);
    case 'field.update': {
      const field = await rows.fields.get(change.id);
      return field ? validateField({ type: field.type, ...change.properties }) : [];
    }
    case 'container.create':
    case 'container.update':
      return validateContainer(change.properties);
    case 'item.create':
      return validateItem(change.properties, fields);
    case 'item.update': {
      const item = await rows.items.get(change.id);
      return item ? validateItemPatch(item, change.properties, fields) : [];
    }
    case 'items.edit':
      return validateBulkAction(change.action, fields);
    case 'tag.rename':
      return validateTag(change.newName);
    default:
      return [];
  }
}

/**
 * Throws `ChangeError` for input that the user can correct. A row that another user has just
 * deleted is not checked here: the change is queued, so that its content is kept if it is rejected.
 */
export async function validateChange(rows: CollectionRows, change: Change): Promise<void> {
  await checkPermission(rows, change);
  await checkContainerPosition(rows, change);
  const issues = await findIssues(rows, change);
  if (issues.length > 0) {
    const paths = issues.map((issue) => `${issue.path} (${issue.code})`).join(', ');
    throw new ChangeError('invalid_request', `Invalid ${change.kind}: ${paths}.`, { issues });
  }
}

async function countItems({ transaction, collectionId }: CollectionRows): Promise<number> {
  const totals = await transaction
    .select({ itemCount: sum(containerTotals.itemCount) })
    .from(containerTotals)
    .where(eq(containerTotals.collectionId, collectionId))
    .get();
  return Number(totals?.itemCount ?? 0);
}

function checkLimit(subject: string, count: number, limit: number): void {
  if (count <= limit) return;
  throw new ChangeError('limit_exceeded', `${count} ${subject} exceed the limit of ${limit}.`, {
    subject,
    limit,
  });
}

/** Call it after `changes` are saved; the error rolls the transaction back. */
export async function checkLimits(rows: CollectionRows, changes: readonly Change[]): Promise<void> {
  if (changes.some(({ kind }) => kind === 'field.create')) {
    checkLimit('fields', (await rows.fields.getAll()).length, MAX_FIELDS_PER_COLLECTION);
  }
  if (changes.some(({ kind }) => kind === 'item.create')) {
    checkLimit('items', await countItems(rows), MAX_ITEMS_PER_COLLECTION);
  }
}
