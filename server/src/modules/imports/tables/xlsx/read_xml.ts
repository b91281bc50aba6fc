import { SaxesParser } from 'saxes';
import type { ZipArchive } from '../../../backups/zip_archive.ts';
import { ImportError } from '../../notes.ts';

/** Far above the 32,767 characters that a cell holds. */
const MAX_ELEMENT_LENGTH = 1_000_000;

export type Attributes = Record<string, string | undefined>;

/** Element names are without their namespace prefix. `text` is that since the last opening tag. */
export interface XmlHandlers {
  onOpen?: (name: string, attributes: Attributes) => void;
  onClose?: (name: string, text: string) => void;
}

/** After each chunk, yields what the handlers added to `results`, so the caller sets the pace. */
export async function* streamXml<Result>(
  archive: ZipArchive,
  entryName: string,
  results: Result[],
  handlers: XmlHandlers,
): AsyncGenerator<Result[]> {
  const entry = await archive.openEntry(entryName);
  if (!entry) return;
  const parser = new SaxesParser({ xmlns: false, position: false } as const);
  let text = '';
  let elementLength = 0;
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    elementLength = 0;
    handlers.onOpen?.(getLocalName(name), attributes);
  });
  parser.on('text', (part) => (text += part));
  parser.on('cdata', (part) => (text += part));
  parser.on('closetag', ({ name }) => handlers.onClose?.(getLocalName(name), text));
  for await (const chunk of entry.stream.setEncoding('utf8')) {
    elementLength += (chunk as string).length;
    if (elementLength > MAX_ELEMENT_LENGTH) throw new ImportError('damaged_workbook');
    parser.write(chunk as string);
    yield results.splice(0);
  }
  parser.close();
}

export async function readXml(
  archive: ZipArchive,
  entryName: string,
  handlers: XmlHandlers,
): Promise<void> {
  const chunks = streamXml(archive, entryName, [], handlers);
  while (!(await chunks.next()).done);
}

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Joins the runs of a rich text, without its phonetic guides. */
export class RichText {
  private text = '';
  private isPhonetic = false;

  open(name: string): void {
    if (name === 'rPh') this.isPhonetic = true;
  }

  close(name: string, text: string): void {
    if (name === 'rPh') this.isPhonetic = false;
    if (name === 't' && !this.isPhonetic) this.text += text;
  }

  take(): string {
    const { text } = this;
    this.text = '';
    return text;
  }
}
