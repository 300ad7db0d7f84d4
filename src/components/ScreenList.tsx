import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';
import { Column } from './layout';
import { useRefreshControl } from './useRefreshControl';

const ACTION_BUTTON_CLEARANCE = 88;
/** How far beyond the viewport rows are mounted. A search or sort renders each of them again. */
const DRAW_DISTANCE = 200;

interface Props<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'getItemType'> {
  rows: readonly Row[];
  /** Scrolls with the rows. It also holds the loading, empty and error states. */
  header: ReactNode;
  /** The floating plus button. */
  addAction?: { label: string; onPress: () => void };
  /** The tab bar already clears the bottom inset. */
  isInTab?: boolean;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  footer?: ReactElement;
}

/** The virtualized content of a `ScreenFrame`. */
export function ScreenList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { rows, header, footer, addAction, isInTab, onRefresh, ...listProps } = props;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = isInTab ? 0 : insets.bottom;

  return (
    <Column $fill>
      <FlashList
        {...listProps}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getRowId}
        // By default, the list follows its first visible row to wherever a new sort order puts it.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        ListHeaderComponent={<Header $gap="md">{header}</Header>}
        ListFooterComponent={footer}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: bottomInset + (addAction ? ACTION_BUTTON_CLEARANCE : spacing.xl),
        }}
      />
      {addAction && <AddButton {...addAction} bottomInset={bottomInset} />}
    </Column>
  );
}

/** Keeps a search field in the header, and a row below it, clear of the keyboard. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={2 * sizes.row} />;
}

const AddButton = memo(function AddButton(props: {
  label: string;
  onPress: () => void;
  bottomInset: number;
}): ReactElement {
  const { label, onPress, bottomInset } = props;
  return (
    <FAB
      icon="plus"
      mode="flat"
      accessibilityLabel={label}
      onPress={onPress}
      style={{
        position: 'absolute',
        right: sizes.screenMargin,
        bottom: bottomInset + spacing.md,
        borderRadius: radii.round,
      }}
    />
  );
});

function getRowId(row: { id: string }): string {
  return row.id;
}

function RowSeparator(): ReactElement {
  return <Separator />;
}

const Header = styled(Column)`
  padding-bottom: ${spacing.md}px;
`;

const Separator = styled.View`
  height: ${spacing.md}px;
`;
