import { buildTask } from '@test/builders';
import { buildOpenEntry } from '@test/taskBuilders';

import { canCatchUp, isOverdue, taskDraftSchema } from './task';
import { groupEntries, matchesFilter } from './taskList';

// A Friday.
const NOW = { today: '2027-01-15', time: '17:30' };

describe('taskDraftSchema', () => {
  it.each([{ repeat: 'daily' }, { reminderMinutes: 0 }, { dueTime: '08:00' }] as const)(
    'requires a due date for %o',
    (overrides) => {
      const result = taskDraftSchema.safeParse(buildTask({ dueDate: null, ...overrides }));

      expect(result.error?.issues).toMatchObject([{ path: ['dueDate'] }]);
    },
  );

  it.each([
    ['a blank title', { title: '   ' }],
    ['a 101-character title', { title: 'a'.repeat(101) }],
    ['501 characters of notes', { notes: 'a'.repeat(501) }],
    ['a date that does not exist', { dueDate: '2027-02-30' }],
    ['a time that does not exist', { dueTime: '24:00' }],
  ])('rejects %s', (_description, overrides) => {
    expect(taskDraftSchema.safeParse(buildTask(overrides)).success).toBe(false);
  });
});

describe('isOverdue', () => {
  it.each([
    [{ dueDate: '2027-01-14' }, true],
    [{ dueDate: '2027-01-15', dueTime: '17:29' }, true],
    [{ dueDate: '2027-01-15', dueTime: '17:30' }, false],
    [{ dueDate: '2027-01-16', dueTime: '08:00' }, false],
    [{ dueDate: null }, false],
    [{ dueDate: '2027-01-14', status: 'done' as const }, false],
  ])('for %o is %s', (overrides, expected) => {
    expect(isOverdue(buildTask(overrides), NOW)).toBe(expected);
  });

  it('treats a task without a time as due at the end of its day', () => {
    expect(isOverdue(buildTask({ dueDate: NOW.today }), { ...NOW, time: '23:59' })).toBe(false);
  });
});

describe('canCatchUp', () => {
  it.each([
    ['daily', '2027-01-14', false],
    ['daily', '2027-01-13', true],
    ['weekly', '2027-01-08', false],
    ['weekly', '2027-01-07', true],
    ['none', '2026-01-01', false],
  ] as const)('for repeat %s and due date %s is %s', (repeat, dueDate, expected) => {
    expect(canCatchUp(buildTask({ repeat, dueDate }), NOW.today)).toBe(expected);
  });
});

describe('matchesFilter', () => {
  it.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
    ['2027-01-17', true],
    ['2027-01-18', false],
    [null, false],
  ])('for This week and due date %s is %s', (dueDate, expected) => {
    expect(matchesFilter(buildOpenEntry({ dueDate }), { type: 'thisWeek' }, NOW)).toBe(expected);
  });

  it('includes in Today a daily chore that is behind', () => {
    const entry = buildOpenEntry({ dueDate: '2027-01-13', repeat: 'daily' });

    expect(matchesFilter(entry, { type: 'today' }, NOW)).toBe(true);
  });

  it('excludes from Today a one-off task that was due yesterday', () => {
    const entry = buildOpenEntry({ dueDate: '2027-01-14' });

    expect(matchesFilter(entry, { type: 'today' }, NOW)).toBe(false);
  });
});

describe('groupEntries', () => {
  it('groups open entries by due date', () => {
    const dueDates = ['2027-01-14', '2027-01-15', '2027-01-16', null];

    const groups = groupEntries(
      dueDates.map((dueDate) => buildOpenEntry({ dueDate })),
      NOW,
    );

    expect(groups).toMatchObject({
      overdue: [{ dueDate: '2027-01-14' }],
      today: [{ dueDate: '2027-01-15' }],
      upcoming: [{ dueDate: '2027-01-16' }],
      undated: [{ dueDate: null }],
    });
  });

  it('puts a late completion in today', () => {
    const entry = { ...buildOpenEntry({ dueDate: '2027-01-10' }), isDone: true };

    expect(groupEntries([entry], NOW).today).toEqual([entry]);
  });
});
