import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Column } from '../components/layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { sizes, spacing } from '../theme/dimensions';
import { ShopIllustration } from './shop/ShopIllustration';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <Screen title={t('title')}>
      <Content $align="center" $justify="center" $gap="md">
        <ShopIllustration />
        <Text role="heading" variant="display" align="center">
          {t('comingSoon')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('message')}
        </Text>
      </Content>
    </Screen>
  );
}

const Content = styled(Column)`
  flex-grow: 1;
  padding: 0px ${spacing.lg}px ${sizes.row}px;
`;
