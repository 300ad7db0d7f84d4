import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from '../../components/Button';
import { ItemRow } from '../../components/items/ItemRow';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { answerQuestion, hasNameColumn, hasOpenQuestion } from '../../imports/importChoices';
import { describeRoundedPrice, describeRowError } from '../../imports/previewText';
import type { ImportDraft, ImportFlow } from '../../imports/useImportFlow';
import { ColumnSection } from './ColumnSection';
import { DefaultSection } from './DefaultSection';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';
import { RowNoteSection } from './RowNoteSection';

const SAMPLE_ITEM_COUNT = 3;

export function PreviewStep(props: { draft: ImportDraft; flow: ImportFlow }): ReactElement {
  const { draft, flow } = props;
  const { preview, choices } = draft;
  const { t } = useTranslation('imports');
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const count = preview.items.length;

  function getBlockingMessage(): string | null {
    if (!isOnline) return t('offline');
    if (!hasNameColumn(preview)) return t('nameColumnMissing');
    if (hasOpenQuestion(preview)) return t('answerFirst');
    return count === 0 ? t('nothingToAdd') : null;
  }
  const blockingMessage = getBlockingMessage();
  const footerMessage = flow.importErrorMessage ?? blockingMessage;
  useAnnouncement(footerMessage);

  return (
    <Screen
      title={t('previewTitle')}
      footer={
        <Column aria-live="polite" $gap="sm">
          {footerMessage !== null && (
            <Text
              variant="detail"
              align="center"
              color={flow.importErrorMessage ? 'danger' : 'textSecondary'}
            >
              {footerMessage}
            </Text>
          )}
          <Button
            label={blockingMessage ? t('confirmUnavailable') : t('confirm', { count })}
            disabled={blockingMessage !== null}
            isLoading={flow.isPreviewing}
            onPress={flow.confirm}
          />
        </Column>
      }
    >
      <Content $gap="md" aria-busy={flow.isPreviewing} $isLocked={flow.isPreviewing}>
        <PreviewSummary draft={draft} onPickFile={flow.pickFile} />
        {preview.questions.map((question) => (
          <QuestionCard
            key={question.id}
            question={question}
            onAnswer={(answer) => flow.changeChoices(answerQuestion(choices, question.id, answer))}
          />
        ))}
        <RowNoteSection
          title={t('problems', { count: preview.rowErrors.length })}
          color="danger"
          notes={preview.rowErrors}
          describeNote={describeRowError}
        />
        <RowNoteSection
          title={t('roundedPrices', { count: preview.roundedPrices.length })}
          color="primary"
          notes={preview.roundedPrices}
          describeNote={(price) => describeRoundedPrice(price, formatters)}
        />
        {count > 0 && <SectionHeader isMinor title={t('sample')} />}
        {preview.items.slice(0, SAMPLE_ITEM_COUNT).map((item) => (
          <ItemRow key={item.id} item={{ brand: '', ...item }} />
        ))}
        <DefaultSection draft={draft} onChange={flow.changeChoices} />
        <ColumnSection draft={draft} onChange={flow.changeChoices} />
      </Content>
    </Screen>
  );
}

/** A change builds on the current preview, so the next one waits until that is up to date. */
const Content = styled(Column)<{ $isLocked: boolean }>`
  opacity: ${({ $isLocked }) => ($isLocked ? 0.6 : 1)};
  pointer-events: ${({ $isLocked }) => ($isLocked ? 'none' : 'auto')};
`;
