import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

// Expo's TextDecoder knows only UTF-8. Excel also saves Windows-1252 and UTF-16.
// ensure-string reads the global. This class follows the same standard, so UTF-8 callers such as
// Expo's fetch and Sentry get the same results.
Object.assign(globalThis, { TextDecoder })
