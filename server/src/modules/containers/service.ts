import { and, eq, max, sql } from 'drizzle-orm';
import { containers } from '../../database/schema/index.ts';
import type { Container } from '../../domain/model.ts';
import { getNextPosition } from '../../domain/positions.ts';
import { validateContainer } from '../../domain/validation.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import { requireValid } from '../../http/validation.ts';
import { describeChanges } from '../activity/changes.ts';
import { getStamp } from '../sync/stamps.ts';
import type { Write } from '../sync/write.ts';
import { describeMove, requireLiveContainer, selectAncestorIds, toContainer } from './lookup.ts';

export interface ContainerInput {
  id: string;
  parentId: string;
  name: string;
}

async function getAppendPosition(write: Write, parentId: string): Promise<number> {
  const [last] = await write.transaction
    .select({ position: max(containers.position) })
    .from(containers)
    .where(eq(containers.parentId, parentId));
  return getNextPosition(last?.position ?? null);
}

export async function createContainer(
  write: Write,
  { id, parentId, name }: ContainerInput,
): Promise<Container> {
  requireValid(validateContainer({ name }));
  await requireLiveContainer(write, parentId);
  const [row] = await write.transaction
    .insert(containers)
    .values({
      id,
      collectionId: write.collection.id,
      parentId,
      name: name.trim(),
      position: await getAppendPosition(write, parentId),
      revision: write.revision,
      sessionId: write.sessionId,
    })
    .returning();
  write.activity = { kind: 'container.create', subjectId: id, subjectName: name.trim() };
  return toContainer(requireFound(row, `Container ${id}`));
}

async function requireValidParent(write: Write, id: string, parentId: string): Promise<void> {
  await requireLiveContainer(write, parentId);
  const isAncestor = and(eq(containers.id, id), sql`${id} in ${selectAncestorIds(parentId)}`);
  if (await write.transaction.$count(containers, isAncestor)) {
    throw new ApiError(
      'container_cycle',
      `parentId ${parentId} is container ${id} or one of its descendants.`,
    );
  }
}

export async function updateContainer(
  write: Write,
  id: string,
  patch: Partial<Omit<ContainerInput, 'id'>>,
): Promise<Container> {
  requireValid(validateContainer(patch));
  const container = await requireLiveContainer(write, id);
  if (container.parentId === null)
    throw new ApiError('root_container', 'The root container cannot be renamed or moved.');
  const name = patch.name?.trim() ?? container.name;
  const parentId = patch.parentId ?? container.parentId;
  const changes = describeChanges(container, { name });
  let { position } = container;
  if (parentId !== container.parentId) {
    await requireValidParent(write, id, parentId);
    position = await getAppendPosition(write, parentId);
    changes.push(await describeMove(write, container.parentId, parentId));
  }
  await write.transaction
    .update(containers)
    .set({ name, parentId, position, ...getStamp(containers, write) })
    .where(eq(containers.id, id));
  if (changes.length > 0)
    write.activity = { kind: 'container.update', subjectId: id, subjectName: name, changes };
  return toContainer({ ...container, name, parentId, position });
}
