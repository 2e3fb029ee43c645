import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useProjects } from '../hooks/use-projects';
import { ColorDot } from '../ui/color-dot';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';

interface ItemCaptionProps {
  /** Joined with middle dots. Falsy parts are left out. */
  parts: (string | false | null)[];
  projectId: string | null;
  variant?: 'caption' | 'label';
  isAlert?: boolean;
}

/** The line under an item's title: its facts, then its project. */
export function ItemCaption({ parts, projectId, variant = 'caption', isAlert }: ItemCaptionProps): ReactNode {
  const project = useProjects()?.find(({ id }) => id === projectId);
  const text = parts.filter(Boolean).join(' · ');

  if (text === '' && !project) return null;
  return (
    <Row wrap style={styles.caption}>
      {text !== '' && (
        <Text
          variant={variant}
          weight={isAlert ? 'medium' : 'regular'}
          color={isAlert ? 'danger' : 'textSecondary'}
          style={styles.shrinking}
        >
          {text}
        </Text>
      )}
      {project && (
        <Row gap="xs" style={styles.shrinking}>
          <ColorDot color={project.colour} />
          <Text
            variant={variant}
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {project.name}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { columnGap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
