import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Row } from './stack';
import { Text, type TextProps } from './text';
import { spacing, type TextVariant } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleVariant?: TextVariant;
  titleWeight?: TextProps['weight'];
  subtitle?: string;
  icon?: LucideIcon;
  /** Stands in place of `icon`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. It moves under the title when both do not fit. */
  value?: string;
  /** A control in the position of `value`, such as a date picker. */
  accessory?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  titleVariant = 'body',
  titleWeight,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  trailing,
  isDestructive,
  ...props
}: ListRowProps): ReactNode {
  const hasChevron = trailing === undefined && props.onPress;
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Row fill wrap justify="space-between" style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant={titleVariant}
            color={isDestructive ? 'danger' : 'text'}
            weight={subtitle ? 'medium' : titleWeight}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" weight="regular" color="textSecondary">
            {value}
          </Text>
        )}
        {accessory}
      </Row>
      {hasChevron ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing}
    </>
  );

  return props.onPress ? (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  texts: { columnGap: spacing.sm, paddingVertical: 10 },
  leading: { paddingVertical: spacing.md },
  titles: { flexShrink: 1 },
});
