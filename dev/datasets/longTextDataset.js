import { MAX_CHILD_NAME_LENGTH, MAX_LINE_LENGTH } from '../../src/config/limits';
import { buildSampleDataset } from './sampleDataset';

const TEXT_FIELDS = [
  'name',
  'school',
  'caseManager',
  'providerRole',
  'setting',
  'area',
  'text',
  'unit',
  'title',
  'category',
  'note',
  'attendees',
  'concerns',
  'decisions',
  'contactName',
];
const FILLER = ` with ${'Unbroken'.repeat(7)} and further words that continue well past one line`;

/** The sample records with their text padded to the one-line limit, including an unbreakable word. */
export function buildLongTextDataset(today) {
  const dataset = buildSampleDataset(today);
  for (const record of Object.values(dataset).flat()) {
    for (const field of TEXT_FIELDS.filter((name) => record[name])) {
      record[field] = record[field].padEnd(MAX_LINE_LENGTH, FILLER);
    }
  }
  for (const child of dataset.children) child.name = child.name.slice(0, MAX_CHILD_NAME_LENGTH);
  return dataset;
}
