import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Field, FieldBox } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/layout';
import { MAX_RATING } from '../../tastings/tastingSchema';

interface Props {
  value: number;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('tastings');
  return (
    <Field label={t('rating')} error={error}>
      <FieldBox role="radiogroup" aria-label={t('rating')}>
        {Array.from({ length: MAX_RATING }, (_, index) => index + 1).map((rating) => (
          <StarButton
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('ratingValue', { rating })}
            onPress={() => {
              void Haptics.selectionAsync();
              onChange(rating);
            }}
          >
            <Icon name={rating <= value ? 'star' : 'star-outline'} color="primary" size={34} />
          </StarButton>
        ))}
      </FieldBox>
    </Field>
  );
}

const StarButton = styled(Touchable)`
  flex: 1;
  height: 64px;
  align-items: center;
  justify-content: center;
`;
