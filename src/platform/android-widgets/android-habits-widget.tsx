import type { JSX } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import {
  type AndroidWidgetProps,
  countLines,
  toHexColor,
  WidgetFrame,
  WidgetIcon,
  WidgetText,
} from './android-widget-parts';
import { countCheckedHabits, selectVisibleHabits } from '../../core/widgets/widget-layout';
import type { LocalDate } from '../../lib/local-date';
import type { HabitsWidgetContent, WidgetHabit } from '../../services/widget-service';
import { type Colors, palettes, sizes } from '../../ui/tokens';

export const HABIT_CLICK_ACTION = 'SET_HABIT_CHECK';

const FILL_STYLE = { width: 'match_parent', height: 'match_parent' } as const;
const PADDING = 16;
const MIN_HEIGHT_WITH_HEADING = 140;
const RING_DIAMETER = 88;
/** A circle of radius 11 that starts at the top and runs clockwise. */
const RING_PATH = 'M12 1a11 11 0 0 1 0 22a11 11 0 0 1 0-22';
const RING_PATH_LENGTH = 2 * Math.PI * 11;

type HabitsWidgetProps = AndroidWidgetProps<HabitsWidgetContent>;

export function AndroidHabitsWidget(props: HabitsWidgetProps): JSX.Element {
  const { dueHabits, emptyMessage, path } = props.content;
  const colors = palettes[props.scheme];

  if (dueHabits.length === 0) {
    return (
      <WidgetFrame path={path} label={emptyMessage} backgroundColor={colors.surface}>
        <FlexWidget style={{ ...FILL_STYLE, padding: PADDING, flexGap: 6 }}>
          <Heading colors={colors} />
          <WidgetText
            text={emptyMessage}
            font="serif"
            color={colors.text}
            fontSize={17}
            lineHeight={23}
            maxLines={countLines(props.height - 3 * PADDING, 23)}
          />
        </FlexWidget>
      </WidgetFrame>
    );
  }
  return (
    <WidgetFrame
      path={path}
      label={`Habits, ${countCheckedHabits(dueHabits)} of ${dueHabits.length} done`}
      backgroundColor={colors.surface}
    >
      {props.size === 'small' ? <SmallLayout {...props} /> : <MediumLayout {...props} />}
    </WidgetFrame>
  );
}

function SmallLayout({
  content: { date, dueHabits },
  scheme,
  width,
  height,
}: HabitsWidgetProps): JSX.Element {
  const colors = palettes[scheme];
  const checkedCount = countCheckedHabits(dueHabits);
  const barStyle = { width: width - 2 * PADDING, height: 6, borderRadius: 3 };
  const isCompact = height < MIN_HEIGHT_WITH_HEADING;
  return (
    <FlexWidget
      style={{ ...FILL_STYLE, paddingHorizontal: PADDING, paddingVertical: isCompact ? 10 : PADDING }}
    >
      {!isCompact && <Heading colors={colors} />}
      <WidgetText
        text={`${checkedCount} of ${dueHabits.length}`}
        font="serifSemibold"
        color={colors.text}
        fontSize={26}
      />
      <FlexWidget style={{ flex: 1 }} />
      {selectVisibleHabits(dueHabits, 1).map((habit) => (
        <HabitButton key={habit.id} habit={habit} date={date} colors={colors} />
      ))}
      <FlexWidget style={{ ...barStyle, backgroundColor: toHexColor(colors.surfaceMuted) }}>
        <FlexWidget
          style={{
            ...barStyle,
            width: Math.round((barStyle.width * checkedCount) / dueHabits.length),
            backgroundColor: toHexColor(colors.primary),
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumLayout({ content: { date, dueHabits }, scheme, height }: HabitsWidgetProps): JSX.Element {
  const colors = palettes[scheme];
  const visibleHabits = selectVisibleHabits(dueHabits, countLines(height - PADDING, sizes.touchTarget));
  const hiddenCount = dueHabits.length - visibleHabits.length;
  return (
    <FlexWidget
      style={{
        ...FILL_STYLE,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: PADDING,
        flexGap: 18,
      }}
    >
      <FlexWidget style={{ alignItems: 'center', flexGap: 6 }}>
        <ProgressRing habits={dueHabits} colors={colors} />
        {hiddenCount > 0 && (
          <WidgetText
            text={`+${hiddenCount} more`}
            font="sansMedium"
            color={colors.textSecondary}
            fontSize={12}
          />
        )}
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0 }}>
        {visibleHabits.map((habit) => (
          <HabitButton key={habit.id} habit={habit} date={date} colors={colors} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function Heading({ colors }: { colors: Colors }): JSX.Element {
  return (
    <WidgetText
      text="HABITS"
      font="sansSemibold"
      color={colors.textSecondary}
      fontSize={11}
      letterSpacing={0.8}
    />
  );
}

function ProgressRing({ habits, colors }: { habits: WidgetHabit[]; colors: Colors }): JSX.Element {
  const checkedCount = countCheckedHabits(habits);
  const dashes = `${(RING_PATH_LENGTH * checkedCount) / habits.length} ${RING_PATH_LENGTH}`;
  const track = `<path d="${RING_PATH}" stroke-width="2" stroke="${colors.surfaceMuted}"/>`;
  const arc = `<path d="${RING_PATH}" stroke-width="2" stroke="${colors.primary}" stroke-dasharray="${dashes}"/>`;
  return (
    <OverlapWidget style={{ width: RING_DIAMETER, height: RING_DIAMETER }}>
      <WidgetIcon size={RING_DIAMETER} markup={checkedCount > 0 ? track + arc : track} />
      <FlexWidget style={{ ...FILL_STYLE, alignItems: 'center', justifyContent: 'center' }}>
        <WidgetText
          text={`${checkedCount}/${habits.length}`}
          font="serifSemibold"
          color={colors.text}
          fontSize={20}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

function HabitButton({
  habit,
  date,
  colors,
}: {
  habit: WidgetHabit;
  date: LocalDate;
  colors: Colors;
}): JSX.Element {
  const { id, title, isChecked } = habit;
  const checkMark = isChecked
    ? `<circle cx="12" cy="12" r="12" fill="${colors.primary}"/><path d="m7.5 12.5 3 3 6-6.5" stroke="${colors.onPrimary}" stroke-width="2"/>`
    : `<circle cx="12" cy="12" r="11.25" stroke="${colors.outline}" stroke-width="1.25"/>`;
  return (
    <FlexWidget
      clickAction={HABIT_CLICK_ACTION}
      clickActionData={{ habitId: id, date, isChecked: !isChecked }}
      accessibilityLabel={`${title}, ${isChecked ? 'done' : 'not done'}`}
      style={{
        width: 'match_parent',
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 8,
      }}
    >
      <WidgetIcon size={24} markup={checkMark} />
      <WidgetText text={title} font="sansMedium" color={colors.text} fontSize={14} maxLines={2} />
    </FlexWidget>
  );
}
