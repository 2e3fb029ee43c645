import { createWidget } from 'expo-widgets';

import { IosHabitsWidget } from './ios-habits-widget';
import { IosNoteWidget } from './ios-note-widget';
import { IosVerseWidget } from './ios-verse-widget';
import { getDeepLink } from '../../core/links/deep-link';
import { getVerseTypography } from '../../core/widgets/widget-layout';
import type { WidgetService } from '../../services/widget-service';
import { palettes } from '../../ui/tokens';

/** Stores the layouts in the app group. The widget names are those of `app.config.ts`. */
export function createIosWidgetAdapter(): WidgetService {
  const verseWidget = createWidget('DailyVerse', IosVerseWidget);
  const noteWidget = createWidget('PinnedNote', IosNoteWidget);
  const habitsWidget = createWidget('TodayHabits', IosHabitsWidget);

  return {
    listPendingActions: async () =>
      (await habitsWidget.getTimeline()).flatMap(({ props }) => props.actions ?? []),
    async publishSnapshot({ days, expiresAt, note }) {
      const expiredEntry = { date: new Date(expiresAt), props: {} };
      habitsWidget.updateTimeline([
        ...days.map(({ startsAt, habits }) => ({
          date: new Date(startsAt),
          props: { palettes, content: { ...habits, url: getDeepLink(habits.path) } },
        })),
        expiredEntry,
      ]);
      verseWidget.updateTimeline([
        ...days.map(({ startsAt, verse }) => ({
          date: new Date(startsAt),
          props: {
            palettes,
            content: { ...verse, ...getVerseTypography(verse.text), url: getDeepLink(verse.path) },
          },
        })),
        expiredEntry,
      ]);
      noteWidget.updateSnapshot({ palettes, content: { ...note, url: getDeepLink(note.path) } });
    },
  };
}
