/** What column headers mean. Each pattern matches the result of `foldHeader`. */

const MAX_HEADER_LENGTH = 200;

const ITEM_NOUN =
  '(item|product|card|object|book|game|movie|film|album|wine|coin|stamp|figure|article|artikel|produkt|vare)';
const NAME_WORD =
  '(name|title|nom|nombre|nome|naam|navn|namn|nimi|nazwa|nazev|titel|titre|titulo|titolo|tittel|tytul|bezeichnung|название|наименование|名前|名称|タイトル|이름)';
const COUNT_WORD =
  '(qty|quantity|count|copies|anzahl|menge|stuck|quantite|cantidad|quantita|quantidade|aantal|antal|antall|количество|数量)';
const HELD_WORD = '(own|owned|held|have|in stock|on hand|in collection|collected)';
const WANTED_WORD =
  '(want|wanted|wish|wished|wish ?list|want ?list|want ?to ?buy|need|needed|desired)';

/** Patterns in descending order of confidence. */
export const HEADER_PATTERNS = {
  name: compilePatterns(
    `(${ITEM_NOUN} ?)?${NAME_WORD}`,
    `(set|model|full|display|common|english|primary|release|track|part) ?${NAME_WORD}|${NAME_WORD} (of|de|du|del) .+`,
    `${ITEM_NOUN}|designation|model`,
  ),
  description: compilePatterns(
    '(item |product )?(description|desc)|beschreibung|descripcion|descrizione|descricao|beschrijving|beskrivelse|beskrivning|описание',
    'summary|synopsis|plot|overview',
    '(my )?(notes?|comments?|remarks?)|notizen|bemerkung(en)?|kommentar|commentaires?|notas',
  ),
  quantityHeld: compilePatterns(
    `${COUNT_WORD} ?${HELD_WORD}|${HELD_WORD} ?${COUNT_WORD}`,
    `(item |card )?${COUNT_WORD}|number of copies`,
    `total ${COUNT_WORD}`,
    `(i |is )?${HELD_WORD}|stock|bottles|amount`,
  ),
  quantityWanted: compilePatterns(
    `${COUNT_WORD} ?${WANTED_WORD}|(${WANTED_WORD}|target|minimum|min) ?${COUNT_WORD}`,
    `(i |is |on )?${WANTED_WORD}`,
  ),
  status: compilePatterns('(\\w+ )?(status|state|shelf|list|ownership)|collections?'),
  tags: compilePatterns(
    '(my |user )?(tags?|keywords?)|schlagworte|etiquetas|mots cles',
    'labels|bookshelves|shelves',
  ),
  barcode: compilePatterns(
    'bar ?code|strichcode|codes? barres?|codigo de barras',
    '(ean|gtin|jan)( ?1[34])?( code| upc| isbn ?13)?|isbn ?13',
    'upc( a| code| ean| isbn ?10)?|isbn( ?10)?',
  ),
  imageUrl: compilePatterns(
    '(front |main |cover )?(image|img|photo|picture|cover|bild|foto|imagen)s?( ?(url|uri|link|src))?( 1)?',
    '.*(image|img|photo|picture|cover|thumbnail|poster|obverse).*',
  ),
};

/** Headers of physical locations, from the outermost level to the innermost. */
export const LOCATION_PATTERNS = compilePatterns(
  ...[
    '(container|location|folder|category) path|path|containers?',
    'location|storage|room|lagerort|standort|emplacement|ubicacion',
    'folder|binder|cabinet|bookcase|rack|ordner|dossier|carpeta|sub ?location',
    'sub ?folder|shelf|drawer|regal',
    'box|bin|tray|crate',
  ].map((words) => `(collection |storage |inv |inventory |my )?(${words})( ?name)?`),
  '(container )?level ?\\d',
);

/** Headers of classifications, each from the outermost level to the innermost. */
export const THEME_PATTERNS = compilePatterns('theme( ?name)?', '(sub|sous) ?theme( ?name)?');
export const CATEGORY_PATTERNS = compilePatterns(
  'collection',
  '(category|kategorie|categorie|categoria)( ?name)?',
  '(sub|unter|sous) ?(category|kategorie|categorie|categoria)( ?name)?',
);

export const IDENTIFIER_HEADER =
  /(^| )(id|uuid|guid|sku|ref|reference|code|key|num|number|no|nr|catalog|catalogue|serial)$|(nummer|objectid)$|^(isbn|ean|upc)/;

/** Columns in which a point separates parts, so that `1.10` is not `1.1`. */
export const DOTTED_CODE_HEADER = /(^| )(version|dewey|ddc)( |$)/;

export const FLAG_HEADER = new RegExp(`^(i |is )?${HELD_WORD}$`);
export const OWNERSHIP_HEADER = new RegExp(`(^| |qty)${HELD_WORD}( |$)`);

export const DATE_HEADER =
  /(^| )(date|datum|dato|fecha|added|created|updated|modified|acquired|purchased|released)( |$)/;

/** Columns that collectors most often show under an item's name, in descending order. */
export const LIST_PATTERNS = compilePatterns(
  '(primary )?(artist|author|creator|director|maker|manufacturer|producer|produsent|brand|issuer|country)s?',
  '(year|vintage|released|jahr|annee)( ?published)?|(release|publication) year',
  'set( ?name)?|edition|series|format|platform',
  '(\\w+ )?(value|price|preis|pris|prix|precio|msrp)',
  '.*(condition|grade)',
);

/** Lower-case words without accents or punctuation: `CollectionFolder` gives `collection folder`. */
export function foldHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .normalize('NFKD')
    .replace(/(?<=\p{Script=Latin})\p{M}+/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The index of the first pattern that `header` matches, or -1. */
export function rankHeader(header: string, patterns: readonly RegExp[]): number {
  const words = foldHeader(header);
  return patterns.findIndex((pattern) => pattern.test(words));
}

export function isKnownHeader(header: string): boolean {
  return Object.values(HEADER_PATTERNS).some((patterns) => rankHeader(header, patterns) >= 0);
}

/** Spaces are optional, because `CARDNAME` and `Card Name` are the same header. */
function compilePatterns(...sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(`^(?:${source.replace(/ (?!\?)/g, ' ?')})$`, 'u'));
}
