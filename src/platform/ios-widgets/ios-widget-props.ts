import type { Colors, ColorScheme } from '../../ui/tokens';

/**
 * Babel turns a function with the `widget` directive into a string, which the widget extension evaluates.
 * Such a function can use only its arguments and the exports of `@expo/ui`, under their original names.
 */
export interface IosWidgetProps<Content> {
  /** Absent in the system's placeholder and after the last day of the snapshot. */
  content?: Content;
  palettes?: Record<ColorScheme, Colors>;
}
