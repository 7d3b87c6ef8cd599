import { Sequelize } from 'sequelize';

export const connect = (databaseUrl: string) =>
  new Sequelize(databaseUrl, { logging: false, pool: { max: 10, idle: 60_000 } });
