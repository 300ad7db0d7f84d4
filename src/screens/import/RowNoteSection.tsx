import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { Card, Column } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';

const INLINE_NOTE_COUNT = 3;

interface Props<Note> {
  title: string;
  color: ColorName;
  notes: Note[];
  describeNote: (note: Note) => string;
}

/** The first few notes on a file's rows. A sheet lists all of them, which may be thousands. */
export function RowNoteSection<Note extends { rowNumber: number }>(
  props: Props<Note>,
): ReactElement | null {
  const { title, color, notes, describeNote } = props;
  const { t } = useTranslation('imports');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (notes.length === 0) return null;

  const renderNote = (note: Note): ReactElement => (
    <NoteRow accessible key={note.rowNumber} testID="row-note">
      <Text variant="numberSmall" color={color}>
        {t('rowNumber', { rowNumber: note.rowNumber })}
      </Text>
      <Text variant="secondary">{describeNote(note)}</Text>
    </NoteRow>
  );

  return (
    <>
      <SectionHeader isMinor title={title} />
      <NoteCard>
        {notes.slice(0, INLINE_NOTE_COUNT).map(renderNote)}
        {notes.length > INLINE_NOTE_COUNT && (
          <LinkButton
            label={t('showAll', { total: notes.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </NoteCard>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={notes}
            initialNumToRender={16}
            keyExtractor={(note) => String(note.rowNumber)}
            renderItem={({ item: note }) => renderNote(note)}
          />
        </Sheet>
      )}
    </>
  );
}

const NoteCard = styled(Card)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const NoteRow = styled(Column)`
  padding: ${spacing.sm}px 0px;
`;
