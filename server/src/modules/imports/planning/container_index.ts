import { randomUUID } from 'node:crypto';
import { getNextPosition } from '../../../domain/positions.ts';
import { MAX_IMPORT_CONTAINERS } from '../../../domain/transfer_limits.ts';
import { getSubtreeIds, indexById } from '../../../domain/tree.ts';
import type { ContainerNode } from '../../backups/read_collection.ts';
import { ImportError } from '../notes.ts';

/** Resolves paths to containers, ignoring case, and records the containers that are missing. */
export class ContainerIndex {
  /** Parents precede their children. */
  readonly newContainers: ContainerNode[] = [];
  private readonly rootId: string;
  private readonly idsByKey = new Map<string, string>();
  private readonly canonicalIds = new Map<string, string>();
  private readonly lastPositions = new Map<string, number>();

  constructor(rootId: string, containers: readonly ContainerNode[]) {
    this.rootId = rootId;
    const containersById = indexById(containers);
    for (const id of getSubtreeIds(containers, rootId)) {
      const container = containersById.get(id);
      if (container?.parentId) this.register(container, container.parentId);
    }
  }

  resolvePath(path: readonly string[]): string {
    return path.reduce(
      (parentId, name) => this.idsByKey.get(getKey(parentId, name)) ?? this.add(parentId, name),
      this.rootId,
    );
  }

  /** Siblings may share a name, and so a path. This is the container to which that path resolves. */
  getCanonicalId(containerId: string): string {
    return this.canonicalIds.get(containerId) ?? containerId;
  }

  private add(parentId: string, name: string): string {
    if (this.newContainers.length === MAX_IMPORT_CONTAINERS)
      throw new ImportError('too_many_containers');
    const position = getNextPosition(this.lastPositions.get(parentId) ?? null);
    const container = { id: randomUUID(), parentId, name, position };
    this.newContainers.push(container);
    this.register(container, parentId);
    return container.id;
  }

  private register({ id, name, position }: ContainerNode, parentId: string): void {
    const key = getKey(this.getCanonicalId(parentId), name);
    const namesakeId = this.idsByKey.get(key);
    if (namesakeId) this.canonicalIds.set(id, namesakeId);
    else this.idsByKey.set(key, id);
    this.lastPositions.set(parentId, Math.max(position, this.lastPositions.get(parentId) ?? 0));
  }
}

function getKey(parentId: string, name: string): string {
  return `${parentId}/${name.normalize('NFKC').toLowerCase()}`;
}
