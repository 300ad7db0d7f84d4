import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { radii, sizes } from '../theme/dimensions';
import { Card, Column, Row } from './layout';

export const SkeletonBlock = styled.View<{ $width?: string; $height?: number }>`
  width: ${({ $width = '100%' }) => $width};
  height: ${({ $height = 14 }) => $height}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

/** Announces its `SkeletonBlock`s to screen readers as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} $gap="md">
      {children}
    </Column>
  );
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row $gap="md">
            <SkeletonBlock $width={`${sizes.touchTarget}px`} $height={sizes.touchTarget} />
            <Column $fill $gap="sm">
              <SkeletonBlock $width="60%" />
              <SkeletonBlock $width="35%" $height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function CardSkeleton({ height }: { height: number }): ReactElement {
  return (
    <Skeleton>
      <Card $gap="md">
        <SkeletonBlock $width="40%" />
        <SkeletonBlock $height={height} />
      </Card>
    </Skeleton>
  );
}
