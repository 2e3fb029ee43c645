import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackBar } from './back-bar';
import { Screen, ScreenScrollView, screenStyles } from '../ui/screen';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';

const MAX_DISPLAY_TITLE_LENGTH = 48;

interface ScreenTitleProps {
  title: string;
  subtitle?: ReactNode;
  /** The user's own longer text about the item. */
  description?: string;
}

export function ScreenTitle({ title, subtitle, description = '' }: ScreenTitleProps): ReactNode {
  return (
    <Column gap="xs" style={styles.title}>
      <Text variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'} role="heading">
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="label" weight="regular" color="textSecondary">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
      {description !== '' && (
        <Text variant="excerpt" selectable style={styles.description}>
          {description}
        </Text>
      )}
    </Column>
  );
}

interface DetailScreenProps extends ScreenTitleProps {
  actions?: ReactNode;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with a back button, a large title and scrolling content. */
export function DetailScreen({ actions, footer, children, ...titleProps }: DetailScreenProps): ReactNode {
  return (
    <Screen>
      <BackBar actions={actions} />
      <ScreenScrollView>
        <ScreenTitle {...titleProps} />
        {children}
      </ScreenScrollView>
      {footer && <Column style={screenStyles.footer}>{footer}</Column>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  description: { paddingTop: spacing.sm },
});
