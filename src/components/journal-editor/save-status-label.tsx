import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import type { JournalEditorState } from './use-journal-editor';
import { isBlank } from '../../core/journal/journal-repository';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function SaveStatusLabel({
  editor: { text, status, saveNow },
}: {
  editor: JournalEditorState;
}): ReactNode {
  if (status === 'failed')
    return (
      <Button
        size="small"
        variant="danger"
        icon={RotateCw}
        label="Not saved"
        accessibilityHint="Tries again"
        onPress={saveNow}
      />
    );
  if (isBlank(text)) return null;
  return (
    <Row gap="xs" style={{ paddingHorizontal: spacing.sm }}>
      {status === 'saved' && <Icon icon={Check} color="textSecondary" size={14} />}
      <Text variant="caption" color="textSecondary" isCompact>
        {status === 'saved' ? 'Saved' : 'Saving…'}
      </Text>
    </Row>
  );
}
