import { randomUUID } from 'node:crypto';
import { normalizeItemContent } from '../../domain/item_edits.ts';
import type { Field, ItemContent } from '../../domain/model.ts';
import { getNextPosition, POSITION_STEP } from '../../domain/positions.ts';
import { getSubtreeIds, indexById } from '../../domain/tree.ts';
import {
  validateCollection,
  validateContainer,
  validateField,
  validateItem,
} from '../../domain/validation.ts';
import type { ValidationIssue } from '../../domain/validation_issue.ts';
import type { BackupHeader, BackupItem } from './backup_format.ts';
import { createDamageError } from './parse_backup.ts';
import type { ContainerNode } from './read_collection.ts';

/** Validates a backup by the rules of the catalogue, and gives each of its rows a new id. */
export class RestorePlan {
  readonly fields: Field[];
  /** Parents precede their children. */
  readonly containers: ContainerNode[];
  private readonly fieldIds: Map<string, string>;
  private readonly containerIds: Map<string | null, string>;
  private readonly optionalFields: Field[];

  constructor(header: BackupHeader, collectionId: string) {
    assertValid('collection', validateCollection(header.collection));
    this.fieldIds = new Map(header.fields.map(({ id }) => [id, randomUUID()]));
    this.containerIds = new Map(header.containers.map(({ id }) => [id, randomUUID()]));
    this.containerIds.set(null, collectionId);
    if (this.fieldIds.size < header.fields.length) throw createDamageError('repeated field ids');

    this.fields = header.fields.map((field, index) => {
      assertValid(`field ${index + 1}`, validateField(field));
      const id = resolveId(this.fieldIds, field.id);
      return { ...field, id, collectionId, position: (index + 1) * POSITION_STEP };
    });
    // An item that predates a mandatory field is valid without its value.
    this.optionalFields = this.fields.map((field) => ({ ...field, mandatory: false }));
    this.containers = this.buildContainers(header.containers, collectionId);
  }

  toItemContent(item: BackupItem, location: string): ItemContent {
    const { name, description, qtyHeld, qtyWanted, barcode, tags } = item;
    const containerId = resolveId(this.containerIds, item.containerId);
    const fieldValues = Object.fromEntries(
      Object.entries(item.fieldValues).map(([id, value]) => [resolveId(this.fieldIds, id), value]),
    );
    const content = {
      containerId,
      name,
      description,
      qtyHeld,
      qtyWanted,
      barcode,
      fieldValues,
      tags,
    };
    assertValid(location, validateItem(content, this.optionalFields));
    for (const photo of item.photos) {
      if ('url' in photo) assertValid(location, validateItem({ imageUrl: photo.url }, []));
    }
    return normalizeItemContent(content);
  }

  private buildContainers(containers: BackupHeader['containers'], rootId: string): ContainerNode[] {
    const lastPositions = new Map<string, number>();
    const nodes = containers.map((container, index) => {
      assertValid(`container ${index + 1}`, validateContainer(container));
      const parentId = resolveId(this.containerIds, container.parentId);
      const position = getNextPosition(lastPositions.get(parentId) ?? null);
      lastPositions.set(parentId, position);
      return {
        id: resolveId(this.containerIds, container.id),
        parentId,
        name: container.name,
        position,
      };
    });
    const nodesById = indexById(nodes);
    const reachableNodes = getSubtreeIds(nodes, rootId).flatMap((id) => nodesById.get(id) ?? []);
    if (reachableNodes.length < nodes.length)
      throw createDamageError('the containers are not a tree');
    return reachableNodes;
  }
}

function resolveId<Reference>(
  newIds: ReadonlyMap<Reference, string>,
  reference: Reference,
): string {
  const id = newIds.get(reference);
  if (!id) throw createDamageError(`unknown id ${String(reference)}`);
  return id;
}

function assertValid(location: string, [issue]: ValidationIssue[]): void {
  if (issue) throw createDamageError(`${location}, ${issue.path.split('.')[0]}: ${issue.code}`);
}
