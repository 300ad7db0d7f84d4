import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Row } from '../../components/layout';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';

interface Props {
  stepCount: number;
  stepIndex: number;
  hasFailed: boolean;
}

export function StepIndicator({ stepCount, stepIndex, hasFailed }: Props): ReactElement {
  function getSegmentColor(index: number): ColorName {
    if (index === stepIndex && hasFailed) return 'danger';
    return index <= stepIndex ? 'primary' : 'surfaceMuted';
  }

  return (
    <Row aria-hidden $gap="sm">
      {Array.from({ length: stepCount }, (_, index) => (
        <Segment key={index} $color={getSegmentColor(index)} />
      ))}
    </Row>
  );
}

const Segment = styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 4px;
  margin-bottom: ${spacing.md}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
