import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import { useCabinetCommand } from '../../cabinets/useCabinetCommand';
import { Card, Column } from '../../components/layout';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/dimensions';

export function LightControl(props: { cabinet: Cabinet; disabled: boolean }): ReactElement {
  const { cabinet, disabled } = props;
  const { t } = useTranslation(['cabinets', 'common']);
  const { pendingPayload, sendCommand } = useCabinetCommand(cabinet.id, 'light');

  return (
    <Container>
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
        value={(pendingPayload ?? cabinet).lightOn}
        disabled={disabled}
        onChange={(lightOn) => sendCommand({ lightOn })}
      />
    </Container>
  );
}

const Container = styled(Card)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.sm}px;
`;
