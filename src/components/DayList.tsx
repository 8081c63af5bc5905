import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';

import { getLocalTime } from '@/domain/localTime';
import { capitalizeText } from '@/hooks/textFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDependencies } from '@/hooks/useDependencies';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { screenContentStyle } from './Screen';
import { SectionLabel } from './SectionLabel';

interface DayListProps<Item> {
  items: readonly Item[];
  getTimestamp: (item: Item) => number;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

interface DaySection<Item> {
  key: string;
  timestamp: number;
  data: Item[];
}

/** A virtualized list with a label above each local day. */
export function DayList<Item extends { id: string | number }>({
  items,
  getTimestamp,
  renderItem,
  emptyState,
  header,
  footer,
}: DayListProps<Item>): ReactNode {
  const { clock } = useDependencies();
  const { formatDay } = useTimeFormat();
  const now = useCurrentTime();

  const sectionsByDay = new Map<number, DaySection<Item>>();
  for (const item of items) {
    const timestamp = getTimestamp(item);
    const { epochDay } = getLocalTime(timestamp, clock.getUtcOffsetMs);
    const section = sectionsByDay.get(epochDay) ?? { key: String(epochDay), timestamp, data: [] };
    section.data.push(item);
    sectionsByDay.set(epochDay, section);
  }

  return (
    <SectionList<Item, DaySection<Item>>
      sections={[...sectionsByDay.values()]}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      renderSectionHeader={({ section }) => (
        <SectionLabel>{capitalizeText(formatDay(section.timestamp, now, 'long'))}</SectionLabel>
      )}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={screenContentStyle}
    />
  );
}
