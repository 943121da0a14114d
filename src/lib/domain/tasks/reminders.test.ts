import { buildOpenEntry, MIA } from '@test/taskBuilders';

import { createDateFormatter } from '../dateFormatter';
import { getLocalDate, getLocalTime, type IsoDate } from '../dates';
import { planReminders, type Reminder } from './reminders';
import type { Task } from './task';

const dateFormatter = createDateFormatter({
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  firstWeekday: 1,
  uses24HourClock: true,
});

function planTasks(
  tasks: Partial<Task>[],
  { now = '2027-01-15T08:00', awayDates = [] as IsoDate[] } = {},
) {
  return planReminders({
    entries: tasks.map((task) => buildOpenEntry({ reminderMinutes: 0, ...task })),
    now: new Date(now),
    awayDates: new Set(awayDates),
    dateFormatter,
  });
}

function listLocalTimes(reminders: Reminder[]): string[] {
  return reminders.map(({ triggerAt }) => `${getLocalDate(triggerAt)} ${getLocalTime(triggerAt)}`);
}

it.each([
  [0, '2027-01-20 17:00'],
  [15, '2027-01-20 16:45'],
  [60, '2027-01-20 16:00'],
  [1440, '2027-01-19 17:00'],
] as const)('rings %i minutes before the due time', (reminderMinutes, expected) => {
  const reminders = planTasks([{ dueDate: '2027-01-20', dueTime: '17:00', reminderMinutes }]);

  expect(listLocalTimes(reminders)).toEqual([expected]);
});

it('reminds of a task without a time relative to 09:00', () => {
  expect(listLocalTimes(planTasks([{ reminderMinutes: 15 }]))).toEqual(['2027-01-15 08:45']);
});

it('plans nothing for a task without a reminder', () => {
  expect(planTasks([{ reminderMinutes: null }])).toEqual([]);
});

it('plans nothing in the past', () => {
  expect(planTasks([{ dueTime: '08:30', reminderMinutes: 60 }])).toEqual([]);
});

// DST starts on 14 March in New York and on 28 March in London, and ends on 4 April in Sydney.
it.each([0, 1440] as const)(
  'keeps a daily 07:30 chore at 07:30 across DST changes with a %i-minute offset',
  (reminderMinutes) => {
    const chore = { dueDate: '2027-03-13', dueTime: '07:30', reminderMinutes };

    const reminders = planTasks([{ ...chore, repeat: 'daily' }], { now: '2027-03-12T06:00' });

    expect(listLocalTimes(reminders)).toContain('2027-03-14 07:30');
    expect(listLocalTimes(reminders).filter((time) => !time.endsWith('07:30'))).toEqual([]);
  },
);

it('rings tomorrow for a chore that was not ticked', () => {
  const reminders = planTasks([{ dueDate: '2027-01-10', dueTime: '07:30', repeat: 'daily' }]);

  expect(listLocalTimes(reminders)[0]).toBe('2027-01-16 07:30');
});

it('keeps the earliest 60 reminders across tasks', () => {
  const reminders = planTasks([
    { dueTime: '18:00', repeat: 'daily' },
    { dueTime: '17:00', repeat: 'daily' },
  ]);

  expect(reminders).toHaveLength(60);
  expect(listLocalTimes(reminders).slice(-2)).toEqual(['2027-02-13 17:00', '2027-02-13 18:00']);
});

it('derives the id from the task and the occurrence', () => {
  const [first, second] = planTasks([{ id: 'bins', repeat: 'biweekly' }]);

  expect([first?.id, second?.id]).toEqual(['bins:2027-01-15', 'bins:2027-01-29']);
});

it.each([
  [{ dueTime: '17:00' }, 'Due today at 17:00'],
  [{ assigneeId: MIA.id }, 'Mia · Due today'],
  [{ dueDate: '2027-01-16', reminderMinutes: 1440 as const }, 'Due tomorrow'],
])('describes %o as "%s"', (task, body) => {
  expect(planTasks([task])).toMatchObject([{ body }]);
});

describe('on an away day', () => {
  const options = { awayDates: ['2027-01-15'] };

  it('omits a child’s repeating chore', () => {
    const reminders = planTasks([{ assigneeId: MIA.id, repeat: 'daily' }], options);

    expect(listLocalTimes(reminders)[0]).toBe('2027-01-16 09:00');
  });

  it.each([
    ['the parent’s repeating chore', { repeat: 'daily' as const }],
    ['a child’s one-off task', { assigneeId: MIA.id }],
  ])('keeps %s', (_description, task) => {
    expect(listLocalTimes(planTasks([task], options))[0]).toBe('2027-01-15 09:00');
  });
});
