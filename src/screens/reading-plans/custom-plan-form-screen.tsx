import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { openStartedPlan } from './open-started-plan';
import { FormScreen } from '../../components/form-screen';
import { BOOKS } from '../../core/bible/books';
import { startReadingPlan } from '../../core/reading/reading-plan-repository';
import { createCustomPlanSchema, type CustomPlanFormValues } from '../../core/reading/reading-plan-values';
import { listChapterIds } from '../../core/reading/reading-schedule';
import { useFormatter } from '../../hooks/use-formatter';
import { groupBy } from '../../lib/group-by';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { SectionHeader } from '../../ui/section';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

const DIVISIONS = [...groupBy(BOOKS, ({ division }) => division)];
const DEFAULT_VALUES: CustomPlanFormValues = { title: '', dayCount: '', books: [] };

export function CustomPlanFormScreen(): ReactNode {
  const form = useForm({
    resolver: zodResolver(createCustomPlanSchema(useFormatter())),
    defaultValues: DEFAULT_VALUES,
  });
  return (
    <FormScreen
      title="Your own plan"
      saveLabel="Start"
      form={form}
      save={startReadingPlan}
      onSaved={openStartedPlan}
    >
      <FormTextField control={form.control} name="title" label="Title" placeholder="Optional" />
      <FormTextField
        control={form.control}
        name="dayCount"
        label="Number of days"
        placeholder="e.g. 30"
        inputMode="numeric"
      />
      <Controller
        control={form.control}
        name="books"
        render={({ field, fieldState }) => (
          <BooksField books={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}

interface BooksFieldProps {
  books: number[];
  error?: string;
  onChange: (books: number[]) => void;
}

function BooksField({ books, error, onChange }: BooksFieldProps): ReactNode {
  const { formatCount } = useFormatter();

  function setBooksChosen(changedBooks: number[], isChosen: boolean): void {
    onChange(
      BOOKS.map(({ number }) => number).filter((book) =>
        changedBooks.includes(book) ? isChosen : books.includes(book),
      ),
    );
  }

  return (
    <View>
      <Field
        label="Books"
        error={error}
        hint={`${formatCount(listChapterIds(books).length, 'chapter')} chosen`}
      />
      {DIVISIONS.map(([division, divisionBooks]) => {
        const numbers = divisionBooks.map(({ number }) => number);
        const areAllChosen = numbers.every((book) => books.includes(book));
        const label = areAllChosen ? 'Clear' : 'Choose all';
        return (
          <View key={division} style={styles.division}>
            <SectionHeader
              title={division}
              action={{
                label,
                accessibilityLabel: `${label}: ${division}`,
                onPress: () => setBooksChosen(numbers, !areAllChosen),
              }}
            />
            <Row wrap style={styles.books}>
              {divisionBooks.map(({ number, name }) => (
                <Button
                  key={number}
                  role="checkbox"
                  aria-checked={books.includes(number)}
                  size="small"
                  variant={books.includes(number) ? 'primary' : 'muted'}
                  label={name}
                  onPress={() => setBooksChosen([number], !books.includes(number))}
                />
              ))}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  division: { paddingTop: spacing.sm },
  books: { columnGap: spacing.sm },
});
