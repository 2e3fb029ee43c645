import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HighlightPicker } from './highlight-picker';
import { formatPassageLabel } from '../../core/bible/verse-ref';
import type { Verse } from '../../core/bible/verse-repository';
import type { VerseAnnotations } from '../../core/verses/verse-annotations';
import { useVerseSharing } from '../../hooks/use-verse-sharing';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/use-android-back';
import { useAnnouncement } from '../../ui/use-announcement';

interface SelectionBarProps {
  verses: Verse[];
  annotations: VerseAnnotations;
  onClose: () => void;
}

export function SelectionBar({ verses, annotations, onClose }: SelectionBarProps): ReactNode {
  const { hasText, copyVerses, shareVerses } = useVerseSharing(verses);
  const label = formatPassageLabel(verses.map(({ displayId }) => displayId));
  useAnnouncement(label);
  useAndroidBack(onClose);

  return (
    <Card style={styles.bar}>
      <Row>
        <Column fill style={styles.texts}>
          <Text variant="heading" numberOfLines={1} isCompact>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" isCompact>
            Tap verses to add or remove them
          </Text>
        </Column>
        <IconButton icon={X} label="Stop selecting" variant="plain" onPress={onClose} />
      </Row>
      <Row justify="space-between">
        <HighlightPicker verses={verses} annotations={annotations} onPick={onClose} />
        <Row>
          <IconButton
            icon={Copy}
            label="Copy"
            variant="tonal"
            disabled={!hasText}
            onPress={() => {
              copyVerses();
              onClose();
            }}
          />
          <IconButton
            icon={Share}
            label="Share"
            variant="tonal"
            disabled={!hasText}
            onPress={() => {
              shareVerses();
              onClose();
            }}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { margin: spacing.sm, padding: spacing.md, gap: spacing.xs },
  texts: { paddingLeft: 6 },
});
