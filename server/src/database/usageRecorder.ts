import type { EndpointName, TokenUsage } from '../model/modelClient.js';
import type { Database } from './database.js';

// Model.upsert can only overwrite columns; concurrent instances need an atomic increment.
const INCREMENT_SQL = `
  INSERT INTO daily_usage (day, endpoint, reply_count, input_token_count, output_token_count)
  VALUES ($day, $endpoint, $replyCount, $inputTokenCount, $outputTokenCount)
  ON CONFLICT (day, endpoint) DO UPDATE SET
    reply_count = daily_usage.reply_count + excluded.reply_count,
    input_token_count = daily_usage.input_token_count + excluded.input_token_count,
    output_token_count = daily_usage.output_token_count + excluded.output_token_count`;

interface UsageTotals extends TokenUsage {
  day: string;
  endpoint: EndpointName;
  replyCount: number;
}

export type UsageRecorder = ReturnType<typeof createUsageRecorder>;

/** Sums token usage in memory, because a write per reply would queue all requests on one row. */
export function createUsageRecorder({ sequelize }: Database) {
  const pendingTotals = new Map<string, UsageTotals>();

  function addTotals(totals: UsageTotals): void {
    const key = `${totals.day} ${totals.endpoint}`;
    const pending = pendingTotals.get(key);
    if (pending) {
      pending.replyCount += totals.replyCount;
      pending.inputTokenCount += totals.inputTokenCount;
      pending.outputTokenCount += totals.outputTokenCount;
    } else {
      pendingTotals.set(key, totals);
    }
  }

  async function writeTotals(totals: UsageTotals): Promise<void> {
    try {
      await sequelize.query(INCREMENT_SQL, { bind: { ...totals } });
    } catch (error) {
      addTotals(totals);
      throw error;
    }
  }

  return {
    /** Adds one model reply to the endpoint's totals for the current UTC day. */
    recordReply(endpoint: EndpointName, usage: TokenUsage): void {
      addTotals({ day: new Date().toISOString().slice(0, 10), endpoint, replyCount: 1, ...usage });
    },

    /** Writes the pending totals. Those that fail are kept for the next call. */
    async flush(): Promise<void> {
      const batch = [...pendingTotals.values()];
      pendingTotals.clear();
      await Promise.all(batch.map(writeTotals));
    },
  };
}
