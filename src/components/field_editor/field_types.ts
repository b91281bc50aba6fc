import type { FieldType, FieldValue } from '@domain/model';

interface FieldTypeDetails {
  label: string;
  sampleValue: FieldValue;
  formatExamples: string[];
  formatHint: string;
}

export const FIELD_TYPE_DETAILS: Record<FieldType, FieldTypeDetails> = {
  string: {
    label: 'Text',
    sampleValue: 'A12',
    formatExamples: ['No. {v}', '#{v}', '“{v}”'],
    formatHint: '{v} stands for the value.',
  },
  number: {
    label: 'Number',
    sampleValue: 1234.5,
    formatExamples: ['0.00', '#,##0', '{v} mm'],
    formatHint: '0.00 sets the decimals, #,##0 groups thousands.',
  },
  date: {
    label: 'Date',
    sampleValue: '2024-03-21',
    formatExamples: ['DD/MM/YYYY', 'MM/DD/YYYY', 'MMM YYYY', 'YYYY'],
    formatHint: 'DD is the day, MM or MMM the month, YYYY the year.',
  },
};
