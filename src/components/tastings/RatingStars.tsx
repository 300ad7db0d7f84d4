import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RATING } from '../../tastings/tastingSchema';
import { Icon } from '../Icon';
import { Row } from '../layout';

export function RatingStars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation('tastings');
  return (
    <Row accessible role="img" aria-label={t('ratingValue', { rating })}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon
          key={index}
          name={index < rating ? 'star' : 'star-outline'}
          color="primary"
          size={16}
        />
      ))}
    </Row>
  );
}
