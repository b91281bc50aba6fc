import type { Container, Field, FieldValue, FieldValues, Item } from '@domain/model';

import type { CollectionContent } from '../support/device_rows';

export const TAGS = ['rare', 'Rare', 'silver', 'gold'];

export function choose<Value>(values: readonly Value[], choice: number): Value | undefined {
  return values[choice % values.length];
}

/** What a user sees on one device, with rows picked by the step's choices. */
export class DeviceView {
  readonly items: Item[];
  readonly containers: Container[];
  readonly fields: Field[];
  readonly deletionIds: string[];

  constructor(
    readonly collectionId: string,
    content: CollectionContent,
    readonly choices: [number, number, number],
    /** Unique in the schedule, so that each written value can be traced to its edit. */
    readonly stepNumber: number,
  ) {
    // Ids are random, so rows are ordered by name to keep a seed's choices repeatable.
    const byName = (first: { name: string }, second: { name: string }): number =>
      first.name.localeCompare(second.name);
    const rows = [...content.items, ...content.containers].sort(byName);
    this.items = content.items.filter((item) => item.deletedAt === null).sort(byName);
    this.containers = content.containers.filter((row) => row.deletedAt === null).sort(byName);
    this.fields = [...content.fields].sort((first, second) => first.position - second.position);
    this.deletionIds = rows.flatMap((row) => row.deletionId ?? []);
  }

  get text(): string {
    return `Step ${this.stepNumber}`;
  }

  get item(): Item | undefined {
    return choose(this.items, this.choices[0]);
  }

  get field(): Field | undefined {
    return choose(this.fields, this.choices[1]);
  }

  /** Any container except the root. */
  get container(): Container | undefined {
    const containers = this.containers.filter(({ parentId }) => parentId !== null);
    return choose(containers, this.choices[0]);
  }

  get targetContainerId(): string {
    return choose(this.containers, this.choices[1])?.id ?? this.collectionId;
  }

  get tag(): string {
    return choose(TAGS, this.choices[2]) ?? '';
  }

  getValue({ type }: Field): FieldValue {
    return type === 'number' ? this.stepNumber : this.text;
  }

  /** Values for the chosen field and for every mandatory one. */
  get fieldValues(): FieldValues {
    const fields = this.fields.filter((field) => field.mandatory || field === this.field);
    return Object.fromEntries(fields.map((field) => [field.id, this.getValue(field)]));
  }

  /** The id of another row of `rows`, or `null` for the first position. */
  chooseAfterId(rows: readonly { id: string }[], movedId: string): string | null {
    const otherIds = rows.map(({ id }) => id).filter((id) => id !== movedId);
    return choose([null, ...otherIds], this.choices[2]) ?? null;
  }
}
