import { describe, expect } from 'vitest';
import { createUsageRecorder } from '../src/database/usageRecorder.js';
import { it } from './support/fixtures.js';

describe('token usage', () => {
  it('is summed per endpoint and UTC day across instances', async ({ startInstance, database }) => {
    const [first, second] = [await startInstance(), await startInstance()];
    await Promise.all([
      first.post('recipe'),
      first.post('recipe'),
      second.post('recipe'),
      second.post('prices'),
    ]);

    await Promise.all([first.stop(), second.stop()]);

    const day = new Date().toISOString().slice(0, 10);
    expect(await database.dailyUsage.findAll({ order: ['endpoint'], raw: true })).toEqual([
      { day, endpoint: 'prices', replyCount: '1', inputTokenCount: '400', outputTokenCount: '150' },
      {
        day,
        endpoint: 'recipe',
        replyCount: '3',
        inputTokenCount: '1200',
        outputTokenCount: '450',
      },
    ]);
  });

  it('includes replies that fail validation', async ({ server, model, database }) => {
    model.replyWith({});
    await server.post('insights');

    await server.stop();

    expect(await database.dailyUsage.sum('outputTokenCount')).toBe(150);
  });

  it('is written exactly once after a failed flush', async ({ database }) => {
    const queryInterface = database.sequelize.getQueryInterface();
    const recorder = createUsageRecorder(database);
    recorder.recordReply('recipe', { inputTokenCount: 400, outputTokenCount: 150 });
    await queryInterface.renameTable('daily_usage', 'unavailable');
    await expect(recorder.flush()).rejects.toThrow('daily_usage');
    await queryInterface.renameTable('unavailable', 'daily_usage');

    await recorder.flush();
    await recorder.flush();

    expect(await database.dailyUsage.sum('outputTokenCount')).toBe(150);
  });
});
