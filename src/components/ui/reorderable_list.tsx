import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo, type FlatListProps, Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { useServices } from '@/hooks/use_services';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';

import { Icon } from './icon';

/** While no row is held, a larger activation distance leaves vertical swipes to the scroll view. */
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 1;

/**
 * A swipe that starts on a handle must scroll. If it also lifted the row, the scroll view would
 * cancel the drag without dropping it, and the next swipe would move that row.
 */
const LIFT_DELAY_MS = 120;

interface ReorderableListProps<Row> extends Omit<
  FlatListProps<Row>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  data: Row[];
  getKey: (row: Row) => string;
  /** Names the row in its drag handle's label. */
  getLabel: (row: Row) => string;
  /** `afterId` is the key of the preceding row, or `null` for the first position. */
  onReorder: (id: string, afterId: string | null) => void;
  renderItem: (row: Row, dragHandle: ReactNode) => ReactElement | null;
  /** Replaces `onScroll`, which the list uses for dragging. */
  onScrollOffsetChange?: (offset: number) => void;
  /** Omits the drag handles. */
  disabled?: boolean;
}

export function ReorderableList<Row>({
  data,
  getKey,
  getLabel,
  onReorder,
  renderItem,
  disabled,
  ...listProps
}: ReorderableListProps<Row>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  // Shows a dropped row at its new index until `data` changes.
  const [dropped, setDropped] = useState<{ source: Row[]; rows: Row[] }>();
  const rows = dropped?.source === data ? dropped.rows : data;

  function moveRow(fromIndex: number, toIndex: number): void {
    const row = rows[fromIndex];
    if (row === undefined || toIndex === fromIndex || toIndex < 0 || toIndex >= rows.length) return;
    const reorderedRows = rows.filter((otherRow) => otherRow !== row);
    reorderedRows.splice(toIndex, 0, row);
    const previousRow = reorderedRows[toIndex - 1];
    setDropped({ source: data, rows: reorderedRows });
    onReorder(getKey(row), previousRow === undefined ? null : getKey(previousRow));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }

  return (
    <DraggableFlatList
      keyboardShouldPersistTaps="handled"
      {...listProps}
      data={rows}
      keyExtractor={getKey}
      containerStyle={styles.list}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      onDragBegin={() => {
        setIsDragging(true);
        haptics.play('impact');
      }}
      onPlaceholderIndexChange={() => haptics.play('selection')}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        moveRow(from, to);
      }}
      renderItem={({ item: row, drag, isActive }) => {
        const index = rows.indexOf(row);
        const dragHandle = disabled ? null : (
          <DragHandle
            label={getLabel(row)}
            onDrag={drag}
            onMove={(offset) => moveRow(index, index + offset)}
          />
        );
        return (
          <View testID={isActive ? 'lifted-row' : undefined} style={isActive && styles.activeRow}>
            {renderItem(row, dragHandle)}
          </View>
        );
      }}
    />
  );
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  label: string;
  onDrag: () => void;
  onMove: (offset: -1 | 1) => void;
}

function DragHandle({ label, onDrag, onMove }: DragHandleProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${label}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      delayLongPress={LIFT_DELAY_MS}
      onLongPress={onDrag}
      style={styles.handle}
    >
      <Icon name="drag" size={22} color="textSecondary" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1 },
  activeRow: {
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: `0 6px 18px ${colors.scrim}33`,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
