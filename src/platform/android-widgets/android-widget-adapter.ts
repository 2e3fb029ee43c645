import { requestWidgetUpdate } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from './render-android-widget';
import type { WidgetService } from '../../services/widget-service';

export const androidWidgetAdapter: WidgetService = {
  // The widget task writes each press to the database itself.
  listPendingActions: async () => [],
  async publishSnapshot(snapshot) {
    for (const widgetName of ANDROID_WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderAndroidWidget(info, snapshot) });
    }
  },
};
