import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardListItem } from './card';
import { ScreenList, type ScreenListProps } from './screen-list';
import { spacing } from './tokens';

export interface ListSection {
  key: string;
  header?: ReactElement;
  /** Elements with a `key`. A section without rows is left out with its header. */
  rows: ReactElement[];
  /** True when each row draws its own card. Otherwise the rows share one. */
  hasSeparateCards?: boolean;
}

interface ListItem {
  key: string;
  kind: 'header' | 'card' | 'row';
  element: ReactElement;
  isFirst: boolean;
  isLast: boolean;
}

interface SectionedListProps extends Omit<ScreenListProps<ListItem>, 'data' | 'renderItem'> {
  /** Undefined while loading. */
  sections: ListSection[] | undefined;
}

/** A virtualised list of sections whose rows can be of different kinds. */
export function SectionedList({ sections, ...props }: SectionedListProps): ReactNode {
  return (
    <ScreenList
      data={sections?.flatMap(toListItems)}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      renderItem={renderItem}
      {...props}
    />
  );
}

function toListItems({ key, header, rows, hasSeparateCards }: ListSection): ListItem[] {
  const items = rows.map((element, index): ListItem => ({
    key: `${key}:${element.key}`,
    kind: hasSeparateCards ? 'card' : 'row',
    element,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  if (header && rows.length > 0)
    items.unshift({ key, kind: 'header', element: header, isFirst: true, isLast: true });
  return items;
}

const getItemKey = ({ key }: ListItem): string => key;
const getItemKind = ({ kind }: ListItem): string => kind;

const renderItem: ListRenderItem<ListItem> = ({ item: { kind, element, isFirst, isLast } }) => {
  if (kind === 'header') return element;
  if (kind === 'card') return <View style={styles.gap}>{element}</View>;
  return (
    <View style={isLast && styles.gap}>
      <CardListItem isFirst={isFirst} isLast={isLast}>
        {element}
      </CardListItem>
    </View>
  );
};

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.md },
});
