import { and, between, eq, isNotNull } from 'drizzle-orm/sql/expressions';
import { max, sum } from 'drizzle-orm/sql/functions/aggregate';

import type { Sql } from '@/src/infrastructure/database/Database';

import type { MonthlySpending, TypeSpending } from '../domain/spending';
import { type LogTable, monthOf, type Period } from './logQueries';
import { readings, services } from './tables';

const TABLES = { service: services, fuel: readings };

const paid = (table: LogTable, vehicleId: string, { from, to }: Period) =>
  and(eq(table.vehicleId, vehicleId), between(table.date, from, to), isNotNull(table.costMinor));

const totalOf = (table: LogTable) => ({ currency: table.currency, minor: sum(table.costMinor).mapWith(Number) });

export function spendingByMonth(
  sql: Sql,
  on: keyof typeof TABLES,
  vehicleId: string,
  period: Period,
): Promise<MonthlySpending[]> {
  const table = TABLES[on];
  return sql
    .select({ month: monthOf(table), ...totalOf(table) })
    .from(table)
    .where(paid(table, vehicleId, period))
    .groupBy(monthOf(table), table.currency);
}

/** A type written in several ways counts once, under its newest spelling: max() makes SQLite pick that row. */
export function spendingByType(sql: Sql, vehicleId: string, period: Period): Promise<TypeSpending[]> {
  return sql
    .select({ serviceType: services.serviceType, lastDate: max(services.date), ...totalOf(services) })
    .from(services)
    .where(paid(services, vehicleId, period))
    .groupBy(services.jobs, services.currency);
}
