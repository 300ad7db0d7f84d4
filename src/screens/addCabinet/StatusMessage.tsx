import type { ReactElement } from 'react';

import { CabinetIllustration } from '../../components/CabinetIllustration';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  message: string;
  isError?: boolean;
}

export function StatusMessage({ title, message, isError = false }: Props): ReactElement {
  return (
    <Column $align="center" $gap="md">
      <CabinetIllustration color={isError ? 'danger' : 'primary'} />
      <Text
        role={isError ? 'alert' : 'heading'}
        aria-live="polite"
        variant="statement"
        align="center"
      >
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
