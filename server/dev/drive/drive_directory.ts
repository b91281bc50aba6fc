import { existsSync } from 'node:fs';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, parse, relative } from 'node:path';

/** A file or folder as the Drive API describes it. */
export interface DriveResource {
  id: string;
  name: string;
  parents: string[];
  size: string;
  createdTime: string;
  trashed: boolean;
}

/** The stand-in's files. An id encodes a relative path, so the directory is the whole state. */
export class DriveDirectory {
  readonly path: string;

  constructor(path: string) {
    this.path = path;
  }

  /** Returns `null` when nothing inside the directory has this id. */
  resolveId(id: string): string | null {
    const path = join(this.path, Buffer.from(id, 'base64url').toString());
    return !relative(this.path, path).startsWith('..') && existsSync(path) ? path : null;
  }

  async describe(path: string): Promise<DriveResource> {
    const { size, mtime } = await stat(path);
    return {
      id: this.getId(path),
      name: basename(path),
      parents: [this.getId(dirname(path))],
      size: String(size),
      createdTime: mtime.toISOString(),
      trashed: false,
    };
  }

  /** Everything below `folderPath`, newest first. */
  async list(folderPath = this.path): Promise<DriveResource[]> {
    await mkdir(this.path, { recursive: true });
    const names = await readdir(folderPath, { recursive: true });
    const resources = await Promise.all(names.map((name) => this.describe(join(folderPath, name))));
    return resources.sort((a, b) => b.createdTime.localeCompare(a.createdTime));
  }

  async createFolder(name: string): Promise<DriveResource> {
    const path = findFreePath(this.path, name);
    await mkdir(path, { recursive: true });
    return this.describe(path);
  }

  async createFile(folderPath: string, name: string, content: Buffer): Promise<DriveResource> {
    const path = findFreePath(folderPath, name);
    await writeFile(path, content);
    return this.describe(path);
  }

  private getId(path: string): string {
    return Buffer.from(relative(this.path, path) || '.').toString('base64url');
  }
}

/** Drive allows equal names in one folder and a file system does not. */
function findFreePath(folderPath: string, requestedName: string): string {
  const { name, ext } = parse(basename(requestedName));
  let path = join(folderPath, name + ext);
  for (let number = 2; existsSync(path); number++)
    path = join(folderPath, `${name} (${number})${ext}`);
  return path;
}
