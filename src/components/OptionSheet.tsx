import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { sizes, spacing } from '../theme/dimensions';
import { createTextMatcher, normalizeText } from '../utils/text';
import { SearchField } from './fields/SearchField';
import { Icon } from './Icon';
import { Column, Touchable } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

/** A single choice. A long list gets a search field. */
export function OptionSheet<Value>(props: Props<Value>): ReactElement {
  const { title, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createTextMatcher(searchText);
  const matchingOptions = searchText
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(normalizeText(`${label} ${description}`)),
      )
    : options;

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField label={t('search')} initialText={searchText} onSearch={setSearchText} />
      )}
      <FlatList
        role="radiogroup"
        data={matchingOptions}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<Text color="textSecondary">{t('noMatches')}</Text>}
        renderItem={({ item: option }) => (
          <OptionRow
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            <Column $fill>
              <Text numberOfLines={2}>{option.label}</Text>
              {option.description ? (
                <Text variant="detail" color="textSecondary" numberOfLines={1}>
                  {option.description}
                </Text>
              ) : null}
            </Column>
            {option.value === value && <Icon name="check" color="primary" />}
          </OptionRow>
        )}
      />
    </Sheet>
  );
}

const OptionRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.field}px;
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px 0px;
`;
