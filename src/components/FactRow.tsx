import { memo, type ReactElement } from 'react';

import { Row } from './layout';
import { Text } from './Text';

/** A read-only label and value. The value moves to its own line if both do not fit. */
export const FactRow = memo(function FactRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Row accessible $wrap $justify="space-between" $gap="xs">
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="secondaryStrong" selectable>
        {value}
      </Text>
    </Row>
  );
});
