import type { Cabinet, ItemUpdate, TastingUpdate } from '../api/schema';
import { i18n } from '../i18n';
import type { Formatters } from '../i18n/formatters';
import { formatDecimalInput } from '../i18n/parseDecimal';
import type { Edit } from '../sync/edits';

/** Returns the values that `edit` sets, with labels in the user's language. */
export function describeEdit(
  edit: Edit,
  cabinets: Cabinet[],
  formatters: Formatters,
): { label: string; value: string }[] {
  const { t } = i18n;
  const values: ItemUpdate & TastingUpdate = 'values' in edit ? edit.values : {};
  const { name, brand, category, quantity, unitPrice, currency, storedAt, cabinetId, at, rating } =
    values;
  const cabinetName = cabinets.find(({ id }) => id === cabinetId)?.name ?? t('items:noCabinet');

  return [
    { label: t('name'), value: name },
    { label: t('items:fields.brand'), value: brand },
    { label: t('items:fields.category'), value: category && t(`categories.${category}`) },
    { label: t('items:fields.quantity'), value: quantity?.toString() },
    {
      label: t('items:fields.unitPrice'),
      value: unitPrice && formatDecimalInput(unitPrice, formatters),
    },
    { label: t('currency'), value: currency },
    { label: t('items:fields.storedAt'), value: storedAt && formatters.formatDate(storedAt) },
    { label: t('items:fields.cabinetId'), value: cabinetId === undefined ? '' : cabinetName },
    { label: t('tastings:date'), value: at && formatters.formatDate(at) },
    { label: t('tastings:rating'), value: rating ? t('tastings:ratingValue', { rating }) : '' },
    { label: t('items:fields.notes'), value: values.notes },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}
