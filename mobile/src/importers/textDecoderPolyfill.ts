import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

// Expo's TextDecoder knows only UTF-8. Excel also saves Windows-1252 and UTF-16.
Object.assign(globalThis, { TextDecoder })
