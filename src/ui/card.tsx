import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  tone?: 'surface' | 'accentContainer' | 'primaryContainer' | 'dangerContainer';
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
}

export function Card({ tone = 'surface', onPress, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[tone], borderColor: tone === 'surface' ? colors.border : colors[tone] },
    style,
  ];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

function Separator(): ReactNode {
  const colors = useColors();
  return <View style={[styles.separator, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a separator between each two. */
export function CardList({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive items look like one `CardList`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactNode {
  return (
    <Card style={[styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Separator />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg },
  list: { padding: 0, overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: 1, marginLeft: spacing.lg },
});
