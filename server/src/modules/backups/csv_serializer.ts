import { stringify } from 'csv-stringify/sync';
import type { FieldValue, Item } from '../../domain/model.ts';
import { toDecimalString } from '../../domain/numbers.ts';
import { getPath, indexById } from '../../domain/tree.ts';
import { guardFormula } from '../imports/cells/cell.ts';
import { joinList } from '../imports/cells/list_cell.ts';
import { CSV_COLUMNS } from './csv_format.ts';
import type { ExportSerializer, ExportSubject } from './write_export.ts';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export function createCsvSerializer({ fields, containers }: ExportSubject): ExportSerializer {
  const containersById = indexById(containers);
  // Items arrive container by container, so one remembered path serves nearly all of them.
  let lastPath = { containerId: '', text: '' };

  function formatPath(containerId: string): string {
    if (lastPath.containerId !== containerId) {
      const names = getPath(containersById, containerId)
        .slice(1)
        .map(({ name }) => name);
      lastPath = { containerId, text: joinList(names, ' > ') };
    }
    return lastPath.text;
  }

  const toRecord = (item: Item): FieldValue[] => [
    item.name,
    item.description,
    formatPath(item.containerId),
    item.qtyHeld,
    item.qtyWanted,
    joinList(item.tags, ', '),
    item.barcode ?? '',
    item.photos.find((photo) => photo.sourceUrl)?.sourceUrl ?? '',
    ...fields.map((field) => item.fieldValues[field.id] ?? ''),
  ];
  const headers = [...CSV_COLUMNS.map(({ header }) => header), ...fields.map(({ label }) => label)];
  return {
    header: BYTE_ORDER_MARK + serializeRecords([headers]),
    serializeItems: (items) => serializeRecords(items.map(toRecord)),
    getFooter: () => '',
  };
}

function serializeRecords(records: FieldValue[][]): string {
  return stringify(records, {
    record_delimiter: 'windows',
    quoted: true,
    cast: { string: guardFormula, number: toDecimalString },
  });
}
