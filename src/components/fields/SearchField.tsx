import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { spacing } from '../../theme/dimensions';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldBox } from './Field';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ label, value, onChangeText, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Container>
      <Icon name="magnify" color="textSecondary" size={22} />
      <SearchInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon="close" size={20} label={t('clear')} onPress={() => onChangeText('')} />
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
