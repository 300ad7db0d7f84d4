import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportQuestion } from '../../api/schema';
import { Chip } from '../../components/Chip';
import { SelectField } from '../../components/fields/SelectField';
import { Icon } from '../../components/Icon';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { describeOption } from '../../imports/previewText';

const MAX_CHIP_COUNT = 3;

interface Props {
  question: ImportQuestion;
  onAnswer: (optionId: string) => void;
}

export function QuestionCard({ question, onAnswer }: Props): ReactElement {
  const { t } = useTranslation('imports');
  const formatters = useFormatters();
  const { code, field, sample, answer } = question;
  const title = t(`questions.${code}`, { sample, field: t(`fields.${field}`) });
  const options = question.options.map((option) => ({
    value: option.id,
    label: describeOption(question, option, formatters),
  }));

  if (options.length > MAX_CHIP_COUNT) {
    return (
      <SelectField
        label={title}
        options={options}
        value={answer ?? undefined}
        onChange={onAnswer}
      />
    );
  }
  return (
    <Card $gap="xs">
      <Row $gap="sm" $align="flex-start">
        <Icon
          name={answer ? 'check-circle-outline' : 'help-circle-outline'}
          color={answer ? 'success' : 'primary'}
        />
        <Text variant="bodyStrong">{title}</Text>
      </Row>
      <Row role="radiogroup" aria-label={title} $wrap $gap="sm">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('questionHint')}
      </Text>
    </Card>
  );
}
