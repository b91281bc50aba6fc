import {
  describeImportNote,
  type ImportNote,
  type ImportNoteCode,
} from '../../domain/import_notes.ts';
import { truncateText } from '../../domain/text.ts';
import { formatMegabytes } from '../../domain/transfer_limits.ts';
import { ApiError } from '../../http/api_error.ts';

type NoteLocation = Partial<Omit<ImportNote, 'code'>>;

const MAX_QUOTED_LENGTH = 60;

export function createNote(code: ImportNoteCode, location: NoteLocation = {}): ImportNote {
  const { count = 1, column = '', rowNumber = 0, value = '' } = location;
  const quotedValue = truncateText(value, MAX_QUOTED_LENGTH);
  return {
    code,
    count,
    column,
    rowNumber,
    value: quotedValue + (quotedValue === value ? '' : '…'),
  };
}

/** Counts notes by code and column, and keeps the first occurrence of each. */
export class NoteLog {
  private readonly notesByKey = new Map<string, ImportNote>();

  add(code: ImportNoteCode, location: NoteLocation = {}): void {
    const key = `${code}:${location.column ?? ''}`;
    const note = this.notesByKey.get(key);
    if (note) note.count += 1;
    else this.notesByKey.set(key, createNote(code, location));
  }

  list(): ImportNote[] {
    return [...this.notesByKey.values()];
  }
}

/** A file that cannot be imported or restored. */
export class ImportError extends ApiError {
  readonly note: ImportNote;

  constructor(code: ImportNoteCode, location?: NoteLocation) {
    const note = createNote(code, location);
    super('import_refused', describeImportNote(note), { note });
    this.note = note;
  }
}

export function createExpansionError(maxBytes: number): ImportError {
  return new ImportError('too_large', { value: `${formatMegabytes(maxBytes)} unpacked` });
}
