import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../api/schema';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/fields/Field';
import { listTemplates, type ReminderTemplate } from '../../reminders/reminderTemplates';

interface Props {
  category: Category | undefined;
  onSelect: (template: ReminderTemplate) => void;
}

export function TemplateChips({ category, onSelect }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Field label={t('form.templates')}>
      <ChipRow>
        {listTemplates(category).map((template) => (
          <Chip
            key={template.name}
            label={t(`templates.${template.name}`)}
            onPress={() => onSelect(template)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
