/** Every size limit of the product. Each sits well above real use. */
export const limits = {
  amountMinor: 100_000_000_000,
  nameLength: 120,
  reasonLength: 500,
  notesLength: 10_000,
  searchLength: 100,
  tags: 30,
  pageSize: 200,
  centersPerEmployee: 100,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  serviceMinutes: 12 * 60,
  jsonBodyBytes: 2 * 1024 * 1024,

  lineQuantity: 99,
  invoiceLines: 200,

  visitAppointments: 20,
  standingVisits: 12,
  rebookWeeks: 104,

  signatureStrokes: 500,
  signaturePixels: 16_000_000,
  strokePoints: 5_000,

  noteHtmlLength: 100_000,
  photoMarks: 500,
  labelLength: 60,
  annotatedEdge: 2_560,
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 50_000_000,

  formFields: 100,
  formLabelLength: 1_000,
  formWordingLength: 50_000,
  formServices: 1_000,

  /** Android gives AsyncStorage 6 MB in all and 2 MB a value; a browser gives about 5 MB. */
  deviceCacheBytes: 3_000_000,
  deviceValueBytes: 1_500_000,
  /** Cached answers beyond those fetched ahead. */
  deviceCacheAnswers: 300,
  treatmentsFetchedAhead: 5,
} as const;
