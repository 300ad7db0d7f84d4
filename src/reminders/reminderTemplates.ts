import type { Category } from '../api/schema';

/** `name` is the key of the title under `reminders:templates`. */
const REMINDER_TEMPLATES = [
  { category: 'cigar', name: 'moldAndBeetles', kind: 'inspection', intervalDays: 7 },
  { category: 'cigar', name: 'refillReservoir', kind: 'inspection', intervalDays: 14 },
  { category: 'cigar', name: 'rotateCigars', kind: 'inspection', intervalDays: 60 },
  { category: 'wine', name: 'corks', kind: 'inspection', intervalDays: 30 },
  { category: 'wine', name: 'labels', kind: 'inspection', intervalDays: 90 },
  { category: 'wine', name: 'filter', kind: 'scheduled', intervalDays: 365 },
  { category: 'watch', name: 'windWatches', kind: 'daily', intervalDays: 1 },
  { category: 'watch', name: 'condensation', kind: 'inspection', intervalDays: 30 },
  { category: 'watch', name: 'pressureTest', kind: 'scheduled', intervalDays: 365 },
  { category: 'tea', name: 'moldAndOdors', kind: 'inspection', intervalDays: 14 },
  { category: 'tea', name: 'airTea', kind: 'inspection', intervalDays: 30 },
  { category: 'tea', name: 'wrappers', kind: 'inspection', intervalDays: 60 },
] as const;

export type ReminderTemplate = (typeof REMINDER_TEMPLATES)[number];

/** Without `category`, returns the templates of all categories. */
export function listTemplates(category: Category | undefined): ReminderTemplate[] {
  return REMINDER_TEMPLATES.filter((template) => !category || template.category === category);
}
