import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet } from '../../api/schema';
import { useCabinetCommand } from '../../cabinets/useCabinetCommand';
import { Card, Column, Row } from '../../components/layout';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';

export function LightControl(props: { cabinet: Cabinet; disabled: boolean }): ReactElement {
  const { cabinet, disabled } = props;
  const { t } = useTranslation(['cabinets', 'common']);
  const command = useCabinetCommand(cabinet.id, 'light');

  return (
    <Card $justify="center">
      <Row $gap="md" $justify="space-between">
        <Column>
          <Text variant="bodyStrong">{t('light')}</Text>
          {disabled && (
            <Text variant="caption" color="textSecondary">
              {t('common:offline')}
            </Text>
          )}
        </Column>
        <Switch
          label={t('light')}
          value={command.isPending ? command.variables.lightOn : cabinet.lightOn}
          disabled={disabled || command.isPending}
          onChange={(lightOn) => command.mutate({ lightOn })}
        />
      </Row>
    </Card>
  );
}
