import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportChoices, ImportField } from '../../api/schema';
import { SelectField } from '../../components/fields/SelectField';
import { OptionSheet } from '../../components/OptionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { ASSIGNABLE_FIELDS, assignColumn, selectSheet } from '../../imports/importChoices';
import type { ImportDraft } from '../../imports/useImportFlow';

export interface SectionProps {
  draft: ImportDraft;
  onChange: (choices: ImportChoices) => void;
}

export function ColumnSection({ draft, onChange }: SectionProps): ReactElement {
  const { preview, choices } = draft;
  const { t } = useTranslation('imports');
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const columnOptions = preview.columns.map(({ header, sample, field }, index) => ({
    value: index,
    label: header || t('unnamedColumn', { columnNumber: index + 1 }),
    description: sample,
    field,
  }));
  const findColumn = (field: ImportField) => columnOptions.find((option) => option.field === field);

  return (
    <>
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName ?? undefined}
          onChange={(sheetName) => onChange(selectSheet(choices, sheetName))}
        />
      )}
      <SectionHeader
        isMinor
        title={
          preview.headerRowNumber === null
            ? t('columns')
            : t('columnsWithHeader', { rowNumber: preview.headerRowNumber })
        }
      />
      <SettingsGroup>
        {ASSIGNABLE_FIELDS.map((field) => (
          <SettingsRow
            key={field}
            label={t(`fields.${field}`)}
            value={findColumn(field)?.label ?? t('noColumn')}
            onPress={() => setOpenField(field)}
          />
        ))}
      </SettingsGroup>
      {openField && (
        <OptionSheet<number | null>
          title={t(`fields.${openField}`)}
          options={[{ value: null, label: t('noColumn') }, ...columnOptions]}
          value={findColumn(openField)?.value ?? null}
          onChange={(index) => onChange(assignColumn(preview, choices, openField, index))}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
