/** Sizes past which phone and server both refuse. */
export const limits = {
  requestBytes: 1_000_000,
  noteChars: 10_000,
  addressChars: 300,
  nameChars: 100,
  serviceNameChars: 60,
  /** Fits a 32-bit database column. */
  amountCents: 2_000_000_000,
  servicesPerVisit: 30,
  otherPhones: 20,
  tags: 50,
  writesPerSync: 500,
  legPoints: 100,
  drivePairs: 400,
  geocodeBatch: 100,
  importBytes: 50_000_000,
  importContacts: 20_000,
} as const;
