import type { z } from 'zod';
import * as schemas from './schemas';

/** Each table's own fields. A table stands after the ones it points to. */
export const tableFields = {
  'business-profiles': schemas.profileFields,
  'working-hours': schemas.workingHoursFields,
  'blocked-periods': schemas.blockedPeriodFields,
  services: schemas.serviceFields,
  clients: schemas.clientFields,
  appointments: schemas.appointmentFields,
  'travel-legs': schemas.travelLegFields,
  payments: schemas.paymentFields,
  'technical-notes': schemas.technicalNoteFields,
  'gallery-photos': schemas.galleryPhotoFields,
} as const;

export type TableName = keyof typeof tableFields;
export const tableNames = Object.keys(tableFields) as TableName[];

/** A row's own fields, as stored. */
export type Fields<T extends TableName> = z.output<(typeof tableFields)[T]>;
/** What a new row must give. */
export type NewFields<T extends TableName> = z.input<(typeof tableFields)[T]>;

export interface RowMeta {
  id: string;
  userId: string;
  createdAt: string;
  /** The time of the last edit. */
  updatedAt: string;
  /** On an edited row: when each field last changed. Only the server reads it. */
  versions?: Record<string, number>;
}

export type Row<T extends TableName = TableName> = RowMeta & Fields<T>;

export interface Tombstone {
  id: string;
  deleted: true;
  /** For a client who was merged: the one who took over the records. */
  mergedInto?: string;
}

/** Fields that make sense only together, so they are sent and merged as one. */
export const fieldGroups: { [T in TableName]?: (keyof Fields<T>)[][] } = {
  'business-profiles': [['baseAddress', 'baseLat', 'baseLng', 'baseStatus']],
  'working-hours': [['weekday', 'start', 'end']],
  'blocked-periods': [['start', 'end']],
  clients: [['address', 'lat', 'lng', 'addressStatus']],
  appointments: [
    ['address', 'lat', 'lng', 'addressStatus'],
    ['start', 'end', 'services', 'totalCents'],
    ['status', 'doneAt'],
  ],
  'travel-legs': [schemas.travelLegFields.keyof().options],
};

export interface Reference {
  table: TableName;
  field: 'clientId' | 'appointmentId' | 'toAppointmentId';
  parent: TableName;
  /** What becomes of the row when its parent is deleted. */
  onDelete: 'cascade' | 'unlink';
}

const clientRecords = [
  'payments',
  'technical-notes',
  'gallery-photos',
] as const;

export const references: Reference[] = [
  ...(['appointments', ...clientRecords] as const).map((table): Reference => ({
    table,
    field: 'clientId',
    parent: 'clients',
    onDelete: 'cascade',
  })),
  ...clientRecords.map((table): Reference => ({
    table,
    field: 'appointmentId',
    parent: 'appointments',
    onDelete: 'unlink',
  })),
  {
    table: 'travel-legs',
    field: 'toAppointmentId',
    parent: 'appointments',
    onDelete: 'cascade',
  },
];
