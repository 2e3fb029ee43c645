import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useReaderLayout } from '../../components/reader/use-reader-layout';
import { useIsScreenReaderEnabled } from '../../hooks/use-is-screen-reader-enabled';
import { usePreference, useUpdatePreferences } from '../../hooks/use-preference';
import { CardList } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 31;
const FONT_SIZE_STEP = 2;

const LAYOUT_OPTIONS = [
  { value: 'paragraph', label: 'Paragraphs' },
  { value: 'verse', label: 'Verse by verse' },
] as const;

export function ReaderOptionsSheet({
  translationId,
  onClose,
}: {
  translationId: string;
  onClose: () => void;
}): ReactNode {
  const updatePreferences = useUpdatePreferences();
  const fontSize = usePreference('readerFontSize');
  const layouts = usePreference('readerLayouts');
  const showsWordsOfJesusInRed = usePreference('showsWordsOfJesusInRed');
  const layout = useReaderLayout(translationId);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useAnnouncement(`Text size ${fontSize}`);

  return (
    <Sheet title="Reader options" onClose={onClose}>
      {!isScreenReaderEnabled && (
        <SegmentedControl
          label="Layout"
          options={LAYOUT_OPTIONS}
          value={layout}
          onChange={(value) => updatePreferences({ readerLayouts: { ...layouts, [translationId]: value } })}
        />
      )}
      <CardList>
        <ListRow
          title="Text size"
          trailing={
            <Row gap="sm">
              <IconButton
                icon={Minus}
                label="Smaller text"
                disabled={fontSize <= MIN_FONT_SIZE}
                onPress={() => updatePreferences({ readerFontSize: fontSize - FONT_SIZE_STEP })}
              />
              <Text weight="medium" isCompact>
                {fontSize}
              </Text>
              <IconButton
                icon={Plus}
                label="Larger text"
                disabled={fontSize >= MAX_FONT_SIZE}
                onPress={() => updatePreferences({ readerFontSize: fontSize + FONT_SIZE_STEP })}
              />
            </Row>
          }
        />
        <SwitchRow
          title="Words of Jesus in red"
          isOn={showsWordsOfJesusInRed}
          onChange={(isOn) => updatePreferences({ showsWordsOfJesusInRed: isOn })}
        />
      </CardList>
    </Sheet>
  );
}
