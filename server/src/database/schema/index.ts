export * from './accounts.ts';
export * from './collections.ts';
export * from './items.ts';
export * from './media.ts';
export * from './sharing.ts';
export * from './sync.ts';
export * from './transfer.ts';
