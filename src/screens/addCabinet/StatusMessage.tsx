import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CabinetIllustration } from '../../components/CabinetIllustration';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** On a short screen, the illustration shrinks to keep the content below it in view. */
const COMPACT_SCREEN_HEIGHT = 720;
const COMPACT_ILLUSTRATION_SIZE = 104;

interface Props {
  title: string;
  message: string;
  isError?: boolean;
}

export function StatusMessage({ title, message, isError = false }: Props): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  useAnnouncement(title);
  return (
    <Column aria-live="polite" $align="center" $gap="md">
      <CabinetIllustration
        color={isError ? 'danger' : 'primary'}
        size={isCompact ? COMPACT_ILLUSTRATION_SIZE : undefined}
      />
      <Text role={isError ? 'alert' : 'heading'} variant="statement" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
