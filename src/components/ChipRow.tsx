import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { sizes, spacing } from '../theme/dimensions';

/** A row of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xs }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: sizes.screenMargin }}
    >
      {children}
    </ScrollView>
  );
}
