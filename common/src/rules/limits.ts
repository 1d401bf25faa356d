const MB = 1024 * 1024

/** Every stated limit. Each is set above real use and refused past it. */
export const limits = {
  lineQty: 999,
  orderLines: 100,
  noteLength: 500,
  nameLength: 200,
  productTextLength: 255,
  addressLineLength: 500,
  urlLength: 2000,
  searchLength: 200,
  chatTextLength: 20_000,
  /** The earlier pastes that go with one, and their length in all. */
  chatPastes: 50,
  chatHistoryLength: 40_000,
  productAliases: 50,
  orderNotices: 20,
  /** Amounts and counts are stored as 32-bit integers. */
  amountMinor: 2_000_000_000,
  stock: 1_000_000_000,
  pageSize: 100,
  passwordMinLength: 8,
  /** bcrypt ignores whatever follows. */
  passwordBytes: 72,
  jsonBytes: 256 * 1024,
  slipBytes: 5 * MB,
  pictureBytes: 10 * MB,
  imagePixels: 50_000_000,
  importBytes: 25 * MB,
  importRows: 100_000,
  reservationSeconds: 7 * 24 * 3600,
  unpaidLimitMinutes: 90 * 24 * 60,
} as const
