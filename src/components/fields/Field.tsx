import type { PropsWithChildren, ReactElement } from 'react';
import styled, { css } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { Column } from '../layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field(props: PropsWithChildren<FieldProps>): ReactElement {
  const { label, error, hint, children } = props;
  return (
    <Column $gap="xs">
      <Annotation>
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      </Annotation>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Annotation>
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </Annotation>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Annotation aria-live="polite">
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Annotation>
  );
}

export const fieldBoxStyles = css`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.field}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const FieldBox = styled.View`
  ${fieldBoxStyles}
  padding-right: ${spacing.xs}px;
`;

const Annotation = styled.View`
  padding: 0px ${spacing.xs}px;
`;
