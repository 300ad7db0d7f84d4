import { startTransition, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { spacing } from '../../theme/dimensions';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldBox } from './Field';
import { Input } from './Input';

interface Props {
  label: string;
  initialText: string;
  /** Called in a transition, so that filtering a long list never delays typing. */
  onSearch: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ label, initialText, onSearch, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return (
    <Container>
      <Icon name="magnify" color="textSecondary" size={22} />
      <SearchInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton icon="close" size={20} label={t('clear')} onPress={() => changeText('')} />
      )}
      {trailing}
    </Container>
  );
}

const Container = styled(FieldBox)`
  padding-left: ${spacing.lg}px;
`;

const SearchInput = styled(Input)`
  padding-left: ${spacing.sm}px;
  padding-right: 0px;
`;
