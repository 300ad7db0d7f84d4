import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';

export function UnsyncedLabel(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Row $gap="xs">
      <Icon name="cloud-upload-outline" color="primary" size={14} />
      <Text variant="caption" color="primary">
        {t('unsynced')}
      </Text>
    </Row>
  );
}
