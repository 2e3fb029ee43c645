import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import {
  type AndroidWidgetProps,
  countLines,
  WidgetFrame,
  WidgetIcon,
  WidgetText,
} from './android-widget-parts';
import type { NoteWidgetContent } from '../../services/widget-service';
import { palettes } from '../../ui/tokens';

const LINE_HEIGHT = 20;
/** The padding and the heading. */
const VERTICAL_INSET = 56;
const NOTE_ICON_PATH = 'M15 3H4v18h16V8Zv5h5';

export function AndroidNoteWidget({
  content,
  scheme,
  height,
}: AndroidWidgetProps<NoteWidgetContent>): JSX.Element {
  const { heading, text, path } = content;
  const colors = palettes[scheme];
  return (
    <WidgetFrame path={path} label={`${heading}. ${text}`} backgroundColor={colors.accentContainer}>
      <FlexWidget style={{ width: 'match_parent', padding: 16, flexGap: 6 }}>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 }}>
          <WidgetIcon
            size={13}
            markup={`<path d="${NOTE_ICON_PATH}" stroke="${colors.accent}" stroke-width="2"/>`}
          />
          <WidgetText
            text={heading}
            truncate="MIDDLE"
            font="sansSemibold"
            color={colors.accent}
            fontSize={12}
          />
        </FlexWidget>
        <WidgetText
          text={text}
          font="serif"
          color={colors.text}
          fontSize={15}
          lineHeight={LINE_HEIGHT}
          maxLines={countLines(height - VERTICAL_INSET, LINE_HEIGHT)}
        />
      </FlexWidget>
    </WidgetFrame>
  );
}
