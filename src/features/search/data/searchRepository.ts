import { desc, eq } from 'drizzle-orm/sql/expressions';
import { sql as raw, type SQLWrapper } from 'drizzle-orm/sql/sql';

import { parties, reports } from '@/src/features/accidents/data/tables';
import { documents } from '@/src/features/documents/data/tables';
import { images } from '@/src/features/images/data/tables';
import { services } from '@/src/features/maintenance/data/tables';
import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';

import { searchPatterns } from '../domain/searchPatterns';
import { codes, matching, searchable } from './matching';

export type ResultGroup = 'vehicles' | 'documents' | 'services' | 'reports';

export interface Search {
  query: string;
  /** What each document type is called in the driver's language. */
  typeNames: Record<string, string>;
  limits: Record<ResultGroup, number>;
}

const vehicleText = searchable(
  vehicles.nickname,
  vehicles.make,
  vehicles.model,
  vehicles.year,
  codes(vehicles.plate, vehicles.vin),
);

const documentText = (typeNames: Search['typeNames']) =>
  searchable(
    raw`${JSON.stringify(typeNames)} ->> ${documents.type}`,
    documents.title,
    documents.issuer,
    codes(documents.number, documents.claimsPhone),
  );

const serviceText = searchable(services.serviceType, services.shop, services.notes);

const partyText = searchable(
  parties.name,
  parties.email,
  parties.insurer,
  parties.vehicle,
  parties.color,
  parties.address,
  parties.owner,
  parties.statement,
  parties.injuries,
  codes(parties.phone, parties.licenseNo, parties.plate, parties.policyNo),
);

const reportText = searchable(
  reports.address,
  reports.description,
  reports.ownVehicle,
  reports.ownInsurer,
  reports.otherVehicleText,
  reports.propertyDamage,
  reports.weather,
  reports.officerName,
  reports.policeAgency,
  codes(reports.ownPlate, reports.ownPolicyNo, reports.policeReportNo, reports.claimNo),
  raw`(select group_concat(${partyText}) from ${parties} where ${eq(parties.reportId, reports.id)})`,
  raw`(select group_concat(${images.caption}) from ${images} where ${eq(images.reportId, reports.id)})`,
);

const ofVehicle = (vehicleId: SQLWrapper) => (pattern: string) =>
  raw`${vehicleId} in (select ${vehicles.id} from ${vehicles} where ${matching([pattern], vehicleText)})`;

/** The newest matches of each group, ignoring case, accents, and the dashes and spaces in plates and numbers. */
export async function searchVault(sql: Sql, { query, typeNames, limits }: Search) {
  const patterns = searchPatterns(query);
  if (patterns.length === 0) return { vehicles: [], documents: [], services: [], reports: [] };
  const { id, occurredAt, address, ownVehicle } = reports;
  return {
    vehicles: await sql
      .select()
      .from(vehicles)
      .where(matching(patterns, vehicleText))
      .orderBy(vehicles.archivedAt, vehicles.createdAt)
      .limit(limits.vehicles),
    documents: await sql
      .select()
      .from(documents)
      .where(matching(patterns, documentText(typeNames), ofVehicle(documents.vehicleId)))
      .orderBy(desc(documents.createdAt))
      .limit(limits.documents),
    services: await sql
      .select()
      .from(services)
      .where(matching(patterns, serviceText, ofVehicle(services.vehicleId)))
      .orderBy(desc(services.date))
      .limit(limits.services),
    reports: await sql
      .select({ id, occurredAt, address, ownVehicle })
      .from(reports)
      .where(matching(patterns, reportText, ofVehicle(reports.ownVehicleId)))
      .orderBy(desc(reports.occurredAt))
      .limit(limits.reports),
  };
}

export type SearchResults = Awaited<ReturnType<typeof searchVault>>;
