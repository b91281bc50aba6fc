import type { Collection, Field, FieldType } from '@domain/model';

export type FieldDefinition = Pick<
  Field,
  'label' | 'type' | 'format' | 'mandatory' | 'showInList' | 'searchable'
>;

export interface Template extends Pick<Collection, 'name' | 'color' | 'icon' | 'levelLabels'> {
  id: string;
  fields: FieldDefinition[];
}

/** Stands for the device's currency pattern until `getTemplateFields` replaces it. */
const MONEY = '¤';

function defineField(
  type: FieldType,
  label: string,
  options: Partial<FieldDefinition> = {},
): FieldDefinition {
  const defaults = { format: '', mandatory: false, showInList: false };
  return { type, label, ...defaults, searchable: type === 'string', ...options };
}

const LISTED = { showInList: true };
const YEAR = defineField('number', 'Year', { showInList: true, searchable: true });
const PRICE_PAID = defineField('number', 'Price paid', { format: MONEY });
const VALUE = defineField('number', 'Value', { format: MONEY });
const ACQUIRED = defineField('date', 'Acquired', { format: 'MMM YYYY' });

export const TEMPLATES: Template[] = [
  {
    id: 'coins',
    name: 'Coins',
    color: 'sage',
    icon: 'coin',
    levelLabels: ['Country', 'Period'],
    fields: [
      YEAR,
      defineField('string', 'Denomination'),
      defineField('string', 'Mint mark'),
      defineField('string', 'Grade', LISTED),
      defineField('string', 'Metal'),
      defineField('number', 'Weight', { format: '0.00 g' }),
      defineField('number', 'Diameter', { format: '{v} mm' }),
      defineField('string', 'KM number', { format: 'KM# {v}' }),
      PRICE_PAID,
      { ...VALUE, ...LISTED },
      ACQUIRED,
    ],
  },
  {
    id: 'stamps',
    name: 'Stamps',
    color: 'blue',
    icon: 'stamp',
    levelLabels: ['Country', 'Series'],
    fields: [
      YEAR,
      defineField('string', 'Catalogue number', LISTED),
      defineField('string', 'Face value'),
      defineField('string', 'Colour'),
      defineField('string', 'Condition', LISTED),
      defineField('string', 'Perforation'),
      defineField('string', 'Watermark'),
      defineField('number', 'Catalogue value', { format: MONEY }),
      PRICE_PAID,
    ],
  },
  {
    id: 'records',
    name: 'Records',
    color: 'terracotta',
    icon: 'record',
    levelLabels: ['Genre', 'Shelf'],
    fields: [
      defineField('string', 'Artist', LISTED),
      YEAR,
      defineField('string', 'Label'),
      defineField('string', 'Catalogue number'),
      defineField('string', 'Format'),
      defineField('string', 'Pressing'),
      defineField('string', 'Media condition'),
      defineField('string', 'Sleeve condition'),
      PRICE_PAID,
      VALUE,
    ],
  },
  {
    id: 'books',
    name: 'Books',
    color: 'ochre',
    icon: 'book',
    levelLabels: ['Room', 'Shelf'],
    fields: [
      defineField('string', 'Author', LISTED),
      YEAR,
      defineField('string', 'Series'),
      defineField('string', 'Publisher'),
      defineField('string', 'Edition'),
      defineField('string', 'Binding'),
      defineField('number', 'Pages', { format: '#,##0' }),
      defineField('number', 'Rating', { format: '{v} / 5' }),
      defineField('date', 'Finished', { format: 'MMM YYYY' }),
      defineField('string', 'Lent to'),
    ],
  },
  {
    id: 'cards',
    name: 'Trading cards',
    color: 'plum',
    icon: 'card',
    levelLabels: ['Game', 'Set'],
    fields: [
      defineField('string', 'Card number', LISTED),
      defineField('string', 'Rarity', LISTED),
      defineField('string', 'Finish'),
      defineField('string', 'Language'),
      defineField('string', 'Condition'),
      defineField('string', 'Graded by'),
      defineField('number', 'Grade'),
      PRICE_PAID,
      { ...VALUE, ...LISTED },
    ],
  },
  {
    id: 'wine',
    name: 'Wine',
    color: 'plum',
    icon: 'wine',
    levelLabels: ['Rack', 'Bin'],
    fields: [
      defineField('string', 'Producer', LISTED),
      { ...YEAR, label: 'Vintage' },
      defineField('string', 'Region'),
      defineField('string', 'Grape'),
      defineField('number', 'Bottle size', { format: '{v} ml' }),
      defineField('number', 'Alcohol', { format: '{v} %' }),
      defineField('number', 'Drink from'),
      defineField('number', 'Drink by', LISTED),
      defineField('number', 'Score', { format: '{v} / 100' }),
      PRICE_PAID,
    ],
  },
  {
    id: 'building_sets',
    name: 'Building sets',
    color: 'teal',
    icon: 'brick',
    levelLabels: ['Theme', 'Subtheme'],
    fields: [
      defineField('string', 'Set number', LISTED),
      YEAR,
      defineField('number', 'Pieces', { format: '#,##0', showInList: true }),
      defineField('number', 'Minifigures'),
      defineField('string', 'Condition'),
      defineField('string', 'Box and instructions'),
      PRICE_PAID,
      VALUE,
    ],
  },
  {
    id: 'pantry',
    name: 'Pantry',
    color: 'sage',
    icon: 'pantry',
    levelLabels: ['Place', 'Shelf'],
    fields: [
      defineField('string', 'Brand'),
      defineField('string', 'Pack size', LISTED),
      defineField('date', 'Best before', LISTED),
      defineField('date', 'Opened'),
      defineField('string', 'Shop'),
      defineField('number', 'Price', { format: MONEY }),
    ],
  },
];

/** The template's fields, with its prices in `currencyFormat`. */
export function getTemplateFields(template: Template, currencyFormat: string): FieldDefinition[] {
  return template.fields.map((field) =>
    field.format === MONEY ? { ...field, format: currencyFormat } : field,
  );
}
