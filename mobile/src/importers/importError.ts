export const MAX_IMPORT_BYTES = 200 * 1024 * 1024
export const MAX_RECORD_COUNT = 10_000

export type ImportErrorCode =
  | 'fileTooLarge'
  | 'tooManyRecords'
  | 'emptyFile'
  | 'notText'
  | 'unrecognizedFormat'
  | 'malformedFile'
  | 'noRecords'
  | 'cancelled'

/** A failure of the whole file. A failure of one row is a RowError. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message)
    this.name = 'ImportError'
  }
}

export const assertRecordCount = (recordCount: number): void => {
  if (recordCount > MAX_RECORD_COUNT) {
    const message = `recordCount=${recordCount} exceeds MAX_RECORD_COUNT=${MAX_RECORD_COUNT}`
    throw new ImportError('tooManyRecords', message)
  }
}
