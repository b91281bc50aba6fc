/** The product's limits. Lengths count Unicode code points. */

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_COLLECTION_NAME_LENGTH = 80;
export const MAX_CONTAINER_NAME_LENGTH = 120;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_STRING_VALUE_LENGTH = 10_000;
export const MAX_TAG_LENGTH = 60;
export const MAX_BARCODE_LENGTH = 64;
export const MAX_FIELD_LABEL_LENGTH = 60;
export const MAX_FORMAT_LENGTH = 60;
export const MAX_LEVEL_LABEL_LENGTH = 40;
export const MAX_URL_LENGTH = 2048;

export const MAX_LEVEL_LABELS = 20;
export const MAX_FIELDS_PER_COLLECTION = 200;
export const MAX_TAGS_PER_ITEM = 100;
export const MAX_ITEMS_PER_COLLECTION = 200_000;

/** Fits PostgreSQL's `integer`. */
export const MAX_QUANTITY = 999_999_999;
/** Every decimal of this precision survives a round trip through a double. */
export const MAX_SIGNIFICANT_DIGITS = 15;
/** Exclusive bound of a number's absolute value, which keeps totals finite. */
export const MAX_NUMBER_MAGNITUDE = 1e30;

export const MAX_SEARCH_RESULTS = 500;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const TRASH_RETENTION_DAYS = 30;

export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;
