import type { ReactElement } from 'react';

import { CabinetIllustration } from '../../components/CabinetIllustration';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props {
  title: string;
  message: string;
  isError?: boolean;
}

export function StatusMessage({ title, message, isError = false }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <Column aria-live="polite" $align="center" $gap="md">
      <CabinetIllustration color={isError ? 'danger' : 'primary'} />
      <Text role={isError ? 'alert' : 'heading'} variant="statement" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
