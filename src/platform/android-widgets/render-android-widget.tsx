import type { JSX } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { AndroidHabitsWidget } from './android-habits-widget';
import { AndroidNoteWidget } from './android-note-widget';
import { AndroidVerseWidget } from './android-verse-widget';
import type { WidgetSize } from '../../core/widgets/widget-layout';
import type { WidgetSnapshot } from '../../services/widget-service';
import type { ColorScheme } from '../../ui/tokens';

/** The names in `app.config.ts`. */
export const ANDROID_WIDGET_NAMES = ['DailyVerse', 'PinnedNote', 'TodayHabits'];

const MIN_MEDIUM_WIDTH = 250;

export function renderAndroidWidget(
  { widgetName, width, height }: WidgetInfo,
  { days: [today], note }: WidgetSnapshot,
): WidgetRepresentation {
  const size: WidgetSize = width < MIN_MEDIUM_WIDTH ? 'small' : 'medium';

  function renderScheme(scheme: ColorScheme): JSX.Element {
    const props = { scheme, size, width, height };
    switch (widgetName) {
      case 'DailyVerse':
        return <AndroidVerseWidget content={today.verse} {...props} />;
      case 'PinnedNote':
        return <AndroidNoteWidget content={note} {...props} />;
      case 'TodayHabits':
        return <AndroidHabitsWidget content={today.habits} {...props} />;
      default:
        throw new Error(`widgetName is "${widgetName}"; expected one of ${ANDROID_WIDGET_NAMES.join(', ')}`);
    }
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
