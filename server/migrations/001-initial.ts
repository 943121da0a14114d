import { DataTypes, type QueryInterface } from 'sequelize';
import type { MigrationFn } from 'umzug';

export const up: MigrationFn<QueryInterface> = ({ context: queryInterface }) =>
  queryInterface.sequelize.transaction(async (transaction) => {
    await queryInterface.createTable(
      'verifications',
      {
        proof_hash: { type: DataTypes.TEXT, primaryKey: true },
        subscription_hash: { type: DataTypes.TEXT, allowNull: false },
        is_sandbox: { type: DataTypes.BOOLEAN, allowNull: false },
        expires_at: { type: DataTypes.DATE, allowNull: false },
      },
      { transaction },
    );
    await queryInterface.addIndex('verifications', ['expires_at'], { transaction });

    // rate-limiter-flexible dictates these columns and their order. `expire` is Unix milliseconds.
    await queryInterface.createTable(
      'rate_limits',
      {
        key: { type: DataTypes.STRING, primaryKey: true },
        points: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
        expire: { type: DataTypes.BIGINT },
      },
      { transaction },
    );
    await queryInterface.addIndex('rate_limits', ['expire'], { transaction });

    await queryInterface.createTable(
      'daily_usage',
      {
        day: { type: DataTypes.DATEONLY, primaryKey: true },
        endpoint: { type: DataTypes.TEXT, primaryKey: true },
        reply_count: { type: DataTypes.BIGINT, allowNull: false },
        input_token_count: { type: DataTypes.BIGINT, allowNull: false },
        output_token_count: { type: DataTypes.BIGINT, allowNull: false },
      },
      { transaction },
    );
  });

export const down: MigrationFn<QueryInterface> = ({ context: queryInterface }) =>
  queryInterface.sequelize.transaction(async (transaction) => {
    await queryInterface.dropTable('daily_usage', { transaction });
    await queryInterface.dropTable('rate_limits', { transaction });
    await queryInterface.dropTable('verifications', { transaction });
  });
