import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { z } from 'zod';

import { HABIT_CLICK_ACTION } from './android-habits-widget';
import { renderAndroidWidget } from './render-android-widget';
import { localDateSchema } from '../../core/validation/field-schemas';
import { runWidgetTask } from '../../core/widgets/widget-task';
import type { Services } from '../../services/services';

const clickDataSchema = z.object({ habitId: z.string(), date: localDateSchema, isChecked: z.boolean() });

/** Android runs this when a widget is added, resized or pressed, and at its update period. */
export async function runAndroidWidgetTask(
  services: Services,
  { widgetInfo, widgetAction, clickAction, clickActionData, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  await runWidgetTask(services, {
    check: clickAction === HABIT_CLICK_ACTION ? clickDataSchema.parse(clickActionData) : null,
    drawWidget: (snapshot) => renderWidget(renderAndroidWidget(widgetInfo, snapshot)),
  });
}
