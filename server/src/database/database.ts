import { DataTypes, type Model, Op, Sequelize } from 'sequelize';

const DATABASE_TIMEOUT_MS = 5000;
const USAGE_RETENTION_MS = 400 * 24 * 60 * 60 * 1000;

export interface Verification {
  proofHash: string;
  subscriptionHash: string;
  isSandbox: boolean;
  expiresAt: Date;
}

export type Database = ReturnType<typeof createDatabase>;

/** Connections open on first use and are replaced when they fail. */
export function createDatabase(databaseUrl: string) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { timestamps: false, underscored: true },
    pool: { max: 10, acquire: DATABASE_TIMEOUT_MS },
    dialectOptions: {
      application_name: 'nestkeep-server',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    },
  });

  const verifications = sequelize.define<Model<Verification> & Verification>('verification', {
    proofHash: { type: DataTypes.TEXT, primaryKey: true },
    subscriptionHash: DataTypes.TEXT,
    isSandbox: DataTypes.BOOLEAN,
    expiresAt: DataTypes.DATE,
  });

  const rateLimits = sequelize.define('rateLimit', {
    key: { type: DataTypes.STRING, primaryKey: true },
    points: DataTypes.INTEGER,
    expire: DataTypes.BIGINT,
  });

  const dailyUsage = sequelize.define(
    'dailyUsage',
    {
      day: { type: DataTypes.DATEONLY, primaryKey: true },
      endpoint: { type: DataTypes.TEXT, primaryKey: true },
      replyCount: DataTypes.BIGINT,
      inputTokenCount: DataTypes.BIGINT,
      outputTokenCount: DataTypes.BIGINT,
    },
    { tableName: 'daily_usage' },
  );

  return { sequelize, verifications, rateLimits, dailyUsage };
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = Date.now();
  await database.verifications.destroy({ where: { expiresAt: { [Op.lte]: new Date(now) } } });
  await database.rateLimits.destroy({ where: { expire: { [Op.lte]: now } } });
  await database.dailyUsage.destroy({
    where: { day: { [Op.lt]: new Date(now - USAGE_RETENTION_MS) } },
  });
}
