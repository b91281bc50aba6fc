import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ItemContent } from '@domain/model';

interface CollectionParams {
  collectionId: string;
}
interface ContainerParams extends CollectionParams {
  containerId: string;
}
interface ItemParams extends CollectionParams {
  itemId: string;
}

/** Initial values of a new item, from a scan or from a duplicated item. */
export type ItemPrefill = Partial<ItemContent> & { imageUrl?: string; attribution?: string };

/** The subset of a collection that Search opens on, such as the items of one chart bar. */
export interface SearchPreset {
  text?: string;
  containerId?: string;
  tags?: string[];
  fieldValue?: { fieldId: string; value: string | number | null };
  fieldRange?: { fieldId: string; minimum: string | number; maximum: string | number };
  createdRange?: { start: string; end: string };
}

export type HomeTabParams = {
  MyCollections: undefined;
  SharedWithMe: undefined;
  Public: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  CollectionEditor: { collectionId?: string; templateId?: string } | undefined;
  FieldEditor: CollectionParams;

  /** Without `containerId`, the root container. */
  Container: CollectionParams & { containerId?: string };
  Item: ItemParams;
  /** Without `itemId`, a new item in `containerId`. `rejectedChangeId` opens a change to fix. */
  ItemEditor: ContainerParams & {
    itemId?: string;
    prefill?: ItemPrefill;
    rejectedChangeId?: string;
  };
  Search: CollectionParams & { preset?: SearchPreset };
  /** Without `containerId`, the whole collection. */
  Restock: CollectionParams & { containerId?: string };

  SyncStatus: undefined;
  Tags: CollectionParams;
  Trash: CollectionParams;
  /** Without `itemId`, the activity of the whole collection. */
  Activity: CollectionParams & { itemId?: string };
  Statistics: ContainerParams;
  Report: ContainerParams;
  Labels: ContainerParams;
  GlobalSearch: { barcode?: string } | undefined;

  /** Without parameters, a scanned product code is searched in every collection. */
  Scan: ContainerParams | undefined;
  PhotoViewer: ItemParams & { photoIndex: number };

  Members: CollectionParams;
  Publish: CollectionParams;
  Invite: { inviteId: string };
  Passkeys: undefined;
  HiddenOwners: undefined;
  DeleteAccount: undefined;

  Backup: CollectionParams;
  Import: { collectionId?: string } | undefined;
  Restore: undefined;
};
