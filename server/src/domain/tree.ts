/** Iterative walks of the container tree. All of them tolerate missing parents and cycles. */

export interface TreeNode {
  id: string;
  parentId: string | null;
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function groupByParentId<Node extends TreeNode>(
  nodes: readonly Node[],
): Map<string | null, Node[]> {
  const childrenByParentId = new Map<string | null, Node[]>();
  for (const node of nodes) {
    const siblings = childrenByParentId.get(node.parentId);
    if (siblings) siblings.push(node);
    else childrenByParentId.set(node.parentId, [node]);
  }
  return childrenByParentId;
}

/** The nodes from the root down to `id`, both included. */
export function getPath<Node extends TreeNode>(
  nodesById: ReadonlyMap<string, Node>,
  id: string,
): Node[] {
  const path = new Set<Node>();
  let node = nodesById.get(id);
  while (node && !path.has(node)) {
    path.add(node);
    node = node.parentId === null ? undefined : nodesById.get(node.parentId);
  }
  return Array.from(path).reverse();
}

/** `id` followed by the ids of all its descendants, parents before children. */
export function getSubtreeIds(nodes: readonly TreeNode[], id: string): string[] {
  const childrenByParentId = groupByParentId(nodes);
  const subtreeIds = new Set([id]);
  // A Set iterator also visits the entries that are added during the loop.
  for (const parentId of subtreeIds) {
    for (const child of childrenByParentId.get(parentId) ?? []) subtreeIds.add(child.id);
  }
  return Array.from(subtreeIds);
}

/** Whether `newParentId` is `id` itself or one of its descendants. */
export function wouldCreateCycle(
  nodesById: ReadonlyMap<string, TreeNode>,
  id: string,
  newParentId: string,
): boolean {
  return id === newParentId || getPath(nodesById, newParentId).some((node) => node.id === id);
}

/** The label of `depth` (1 for the root container's children), or `null` without one. */
export function getLevelLabel(levelLabels: readonly string[], depth: number): string | null {
  return levelLabels[depth - 1] || null;
}
