export type Printer = object

export const nativePrinter: Printer = {}
