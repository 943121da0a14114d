import type { EndpointName, TokenUsage } from '../model/modelClient.js';
import type { Database } from './database.js';

/** Adds one model reply to the endpoint's totals for the current UTC day. */
export async function recordUsage(
  { sequelize }: Database,
  endpoint: EndpointName,
  { inputTokenCount, outputTokenCount }: TokenUsage,
): Promise<void> {
  // Model.upsert can only overwrite columns; concurrent instances need an atomic increment.
  await sequelize.query(
    `INSERT INTO daily_usage (day, endpoint, reply_count, input_token_count, output_token_count)
     VALUES ((now() AT TIME ZONE 'UTC')::date, $endpoint, 1, $inputTokenCount, $outputTokenCount)
     ON CONFLICT (day, endpoint) DO UPDATE SET
       reply_count = daily_usage.reply_count + excluded.reply_count,
       input_token_count = daily_usage.input_token_count + excluded.input_token_count,
       output_token_count = daily_usage.output_token_count + excluded.output_token_count`,
    { bind: { endpoint, inputTokenCount, outputTokenCount } },
  );
}
