import type { FormatSettings } from '../lib/formatter';
import type { Weekday } from '../lib/local-date';

export interface LocaleSettings extends FormatSettings {
  weekStart: Weekday;
}
