import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { ChapterId } from '../../core/bible/books';
import { createPlanDaySchema } from '../../core/reading/reading-plan-values';
import { formatChapters } from '../../core/reading/reading-schedule';
import { useFormatter } from '../../hooks/use-formatter';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { ListRow } from '../../ui/list-row';

const PREVIEW_DAY_COUNT = 5;

interface PlanDayFieldProps {
  label: string;
  hint: string;
  days: ChapterId[][];
}

/** Edits the `day` of the enclosing form, and previews the readings from that day on. */
export function PlanDayField({ days, ...props }: PlanDayFieldProps): ReactNode {
  const formatter = useFormatter();
  const { control } = useFormContext<{ day: string }>();
  const day = createPlanDaySchema(formatter, days.length).safeParse(useWatch({ control })).data?.day;

  return (
    <>
      <FormTextField control={control} name="day" inputMode="numeric" selectTextOnFocus {...props} />
      {day !== undefined && (
        <Field label="Next readings">
          <CardList>
            {days.slice(day - 1, day - 1 + PREVIEW_DAY_COUNT).map((chapterIds, index) => (
              <ListRow key={index} title={formatChapters(chapterIds)} value={`Day ${day + index}`} />
            ))}
          </CardList>
        </Field>
      )}
    </>
  );
}
