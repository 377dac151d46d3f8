import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';
import { z } from 'zod/v3';

import * as accidents from '@/src/features/accidents/data/tables';
import { MANEUVERS } from '@/src/features/accidents/domain/choices';
import { impactPointsSchema } from '@/src/features/diagrams/domain/ImpactPoint';
import { sketchSchema } from '@/src/features/diagrams/domain/Sketch';
import * as documents from '@/src/features/documents/data/tables';
import * as images from '@/src/features/images/data/tables';
import * as maintenance from '@/src/features/maintenance/data/tables';
import * as settings from '@/src/features/settings/data/tables';
import * as vehicles from '@/src/features/vehicles/data/tables';
import type { SqlValue } from '@/src/infrastructure/device/storage';
import { isDay } from '@/src/shared/day';
import { ProblemError } from '@/src/shared/problem';

import type { TableShape } from './survey';

// These rules hold a row to what the screens rely on, not to what a form accepts today, since that can change.

function jsonOf(schema: z.ZodType) {
  return z.string().refine((text) => {
    try {
      return schema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });
}

const impacts = jsonOf(impactPointsSchema);
const maneuvers = jsonOf(z.array(z.enum(MANEUVERS)));

export const COLUMN_RULES: Record<string, z.ZodType> = {
  // It becomes a file's name.
  'images.id': z.string().regex(/^[a-z\d-]{1,64}$/),
  'parties.impacts': impacts,
  'parties.maneuvers': maneuvers,
  'reports.own_impacts': impacts,
  'reports.own_maneuvers': maneuvers,
  'settings.id': z.literal(1),
  'sketches.drawing': jsonOf(sketchSchema),
};

type Row = Record<string, unknown>;

const costHasCurrency = (row: Row) => row.cost_minor === null || /^[A-Z]{3}$/.test(String(row.currency));

const WHOLE_ROW_RULES: Record<string, (row: Row) => boolean> = {
  images: (row) => [row.document_id, row.service_id, row.report_id].filter((owner) => owner !== null).length === 1,
  readings: costHasCurrency,
  services: costHasCurrency,
};

function ruleByKind(name: string, { dataType, enumValues }: SQLiteColumn): z.ZodType {
  if (dataType === 'boolean') return z.union([z.literal(0), z.literal(1)]);
  if (dataType === 'number') return z.number().finite();
  if (enumValues?.length) return z.string().refine((value) => enumValues.includes(value));
  if (name === 'date' || name.endsWith('_on')) return z.string().refine(isDay);
  return name.endsWith('_at') ? z.string().datetime({ offset: true }) : z.string();
}

function rowRule(table: SQLiteTable): [string, z.ZodType] {
  const tableName = getTableName(table);
  const shape = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const name = toSnakeCase(key);
    const rule = COLUMN_RULES[`${tableName}.${name}`] ?? ruleByKind(name, column);
    return [name, column.notNull ? rule : z.nullable(rule)] as const;
  });
  return [tableName, z.object(Object.fromEntries(shape)).refine(WHOLE_ROW_RULES[tableName] ?? (() => true))];
}

export const ROW_RULES = new Map(
  [accidents, documents, images, maintenance, settings, vehicles].flatMap((tables) =>
    Object.values<SQLiteTable>(tables).map(rowRule),
  ),
);

export function requireValidRows({ name, columns }: TableShape, rows: SqlValue[][]): void {
  const rule = ROW_RULES.get(name);
  const named = (row: SqlValue[]) => Object.fromEntries(columns.map((column, index) => [column, row[index]]));
  if (rule && !rows.every((row) => rule.safeParse(named(row)).success)) {
    throw new ProblemError('backup.problems.invalid');
  }
}
