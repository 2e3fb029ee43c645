import { type SampleContext, shiftContext } from './sample-context';
import { answerPrayerRequest, savePrayerRequest } from '../../src/core/prayers/prayer-repository';
import { insertRows } from '../../src/db/insert-rows';
import {
  addDays,
  ALL_WEEKDAYS,
  FRIDAY,
  getWeekday,
  listDates,
  SUNDAY,
  TUESDAY,
} from '../../src/lib/local-date';

export async function insertPrayerRequests({
  connection,
  context,
  projectIds,
}: SampleContext): Promise<void> {
  const requests = [
    {
      title: 'Dad’s scan on Friday',
      details: 'Steady hearts, and a clear answer.',
      weekdays: ALL_WEEKDAYS,
      projectId: null,
      startOffset: -8,
    },
    {
      title: 'The family at number twelve',
      details: 'A friend at school for their daughter.',
      weekdays: [TUESDAY],
      projectId: null,
      startOffset: -30,
    },
    {
      title: 'Youth weekend',
      details: 'One more driver, and dry weather.',
      weekdays: [TUESDAY, FRIDAY],
      projectId: projectIds.church,
      startOffset: -2,
    },
    {
      title: 'Ruth and Daniel in Nepal',
      details: 'Their visas, and patience with the language.',
      weekdays: [SUNDAY],
      projectId: projectIds.church,
      startOffset: -80,
    },
    {
      title: 'Work for Tom',
      details: '',
      weekdays: ALL_WEEKDAYS,
      projectId: projectIds.family,
      startOffset: -88,
      answer: {
        dayOffset: -5,
        note: 'He starts on Monday, ten minutes from home. It was the application he nearly did not send.',
      },
    },
    {
      title: 'Peace with my sister',
      details: '',
      weekdays: ALL_WEEKDAYS,
      projectId: null,
      startOffset: -70,
      answer: { dayOffset: -21, note: 'She rang first. We talked for two hours and both said sorry.' },
    },
  ];

  for (const { startOffset, answer, ...request } of requests) {
    const requestId = await savePrayerRequest(connection, request, shiftContext(context, startOffset));
    const dates = listDates(
      addDays(context.today, startOffset),
      (answer?.dayOffset ?? 0) - startOffset,
    ).filter((date) => request.weekdays.includes(getWeekday(date)));
    await insertRows(
      connection,
      'prayerCheck',
      dates.map((date) => ({ requestId, date })),
    );
    if (answer)
      await answerPrayerRequest(connection, {
        id: requestId,
        answeredOn: addDays(context.today, answer.dayOffset),
        answerNote: answer.note,
      });
  }
}
