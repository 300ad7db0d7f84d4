import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { sizes } from '../theme/dimensions';
import { Touchable } from './layout';
import { Text } from './Text';

/** A compact text action for section headers and banners. */
export function LinkButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <Container role="button" onPress={props.onPress}>
      <Text variant="secondaryStrong" color="primary">
        {props.label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-shrink: 1;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;
