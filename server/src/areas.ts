import type { Area } from './area.ts';
import { catalogueArea } from './modules/catalogue.ts';
import { mediaArea } from './modules/media.ts';
import { sharingArea } from './modules/sharing.ts';
import { transferArea } from './modules/transfer.ts';

export const AREAS: Area[] = [catalogueArea, mediaArea, sharingArea, transferArea];
