import fc from 'fast-check';
import { expect, it } from 'vitest';
import { COLLECTION_COLORS, COLLECTION_ICONS, type FieldValues } from '../../src/domain/model.ts';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
  readBody,
} from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import {
  addPhoto,
  downloadExport,
  readContent,
  readPhotos,
  restoreFile,
} from './transfer_steps.ts';

const server = await startTestServer();

const RUN_COUNT = 20;
const TIMEOUT_MS = 180_000;

/** The API refuses NUL, and a restore drops a byte order mark at the start of a text. */
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }).map((value) => value.replaceAll('\0', '')),
  fc.constantFrom(
    '=2*3',
    'AC/DC > live',
    '"\\\r\n',
    '0012',
    '\uFEFFa\uFEFFb',
    '\u{1F3FF}',
    '__proto__',
  ),
);
const name = text.filter((value) => value.trim() !== '');
const values = fc.record({
  string: name,
  number: fc.integer().map((value) => value / 10_000),
  date: fc
    .date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
});
const fieldProperties = fc.record({
  label: name,
  type: fc.constantFrom('string', 'number', 'date'),
  format: fc.constantFrom('', '{v} mm', 'No. {v}'),
  showInList: fc.boolean(),
  searchable: fc.boolean(),
  isMembersOnly: fc.boolean(),
});
const itemProperties = fc.record({
  content: fc.record({
    name,
    description: text,
    qtyHeld: fc.nat(1000),
    qtyWanted: fc.nat(1000),
    barcode: fc.constantFrom(null, '0060929871'),
    tags: fc.array(name, { maxLength: 3 }),
    imageUrl: fc.constantFrom(undefined, 'https://example.com/a.jpg'),
  }),
  containerIndex: fc.nat(),
  valuesByField: fc.array(fc.option(values), { maxLength: 3 }),
  photoColors: fc.subarray(['gold', 'navy']),
  isDraggedToTop: fc.boolean(),
});
const catalogues = fc.record({
  collection: fc.record({
    name,
    description: text,
    levelLabels: fc.array(name, { maxLength: 2 }),
    color: fc.constantFrom(...COLLECTION_COLORS),
    icon: fc.constantFrom(...COLLECTION_ICONS),
  }),
  fields: fc.array(fieldProperties, { maxLength: 3 }),
  containers: fc.array(fc.record({ name, parentIndex: fc.nat() }), { maxLength: 4 }),
  items: fc.array(itemProperties, { maxLength: 6 }),
});
type Catalogue = typeof catalogues extends fc.Arbitrary<infer Value> ? Value : never;

async function createCatalogue(user: TestUser, catalogue: Catalogue): Promise<string> {
  const { id } = await createCollection(user, catalogue.collection);
  const fields = [];
  for (const field of catalogue.fields) fields.push(await createField(user, id, field));
  const containerIds = [id];
  const pickContainerId = (index: number): string | undefined =>
    containerIds[index % containerIds.length];
  for (const { name, parentIndex } of catalogue.containers) {
    containerIds.push(
      (await createContainer(user, id, { name, parentId: pickContainerId(parentIndex) })).id,
    );
  }
  for (const {
    content,
    containerIndex,
    valuesByField,
    photoColors,
    isDraggedToTop,
  } of catalogue.items) {
    const fieldValues: FieldValues = {};
    for (const [index, field] of fields.entries()) {
      const value = valuesByField[index]?.[field.type];
      if (value !== undefined) fieldValues[field.id] = value;
    }
    const item = await createItem(user, id, {
      ...content,
      fieldValues,
      containerId: pickContainerId(containerIndex),
    });
    for (const color of photoColors) await addPhoto(user, item.id, color);
    if (isDraggedToTop)
      await readBody(user.request('POST', `/items/${item.id}/reorder`, { afterId: null }));
  }
  return id;
}

/** Everything that users see of a collection, in their order and without ids. */
async function describeCollection(user: TestUser, collectionId: string | null): Promise<object> {
  const { collection, fields, containers, items } = await readContent(user, collectionId);
  const sortByPosition = <Row extends { position: number }>(rows: Row[]): Row[] =>
    rows.toSorted((a, b) => a.position - b.position);
  const orderedFields = sortByPosition(fields);
  const describeContainer = async (id: string): Promise<object> => ({
    name: containers.find((container) => container.id === id)?.name,
    children: await Promise.all(
      sortByPosition(containers.filter(({ parentId }) => parentId === id)).map((child) =>
        describeContainer(child.id),
      ),
    ),
    items: await Promise.all(
      sortByPosition(items.filter(({ containerId }) => containerId === id)).map(async (item) => [
        [item.name, item.description, item.qtyHeld, item.qtyWanted, item.barcode, item.tags],
        [item.createdAt, item.updatedAt],
        orderedFields.map((field) => item.fieldValues[field.id]),
        await readPhotos(user, item),
      ]),
    ),
  });
  return {
    collection: [
      collection.name,
      collection.description,
      collection.levelLabels,
      collection.color,
      collection.icon,
    ],
    fields: orderedFields.map((field) => ({
      ...field,
      id: null,
      collectionId: null,
      position: null,
    })),
    root: await describeContainer(collection.id),
  };
}

it('restores any exported collection unchanged', { timeout: TIMEOUT_MS }, async () => {
  const owner = await createUser(server);
  const recipient = await createUser(server);
  await fc.assert(
    fc.asyncProperty(catalogues, async (catalogue) => {
      const id = await createCatalogue(owner, catalogue);

      const { collectionId } = await restoreFile(
        server,
        recipient,
        await downloadExport(owner, id, 'zip'),
      );

      expect(await describeCollection(recipient, collectionId)).toEqual(
        await describeCollection(owner, id),
      );
    }),
    { numRuns: RUN_COUNT },
  );
});
