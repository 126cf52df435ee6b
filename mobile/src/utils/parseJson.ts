import type * as z from 'zod/mini'

/** Returns the JSON value of `text`, or null when it is absent, malformed or fails `schema`. */
export const parseJson = <Value>(
  schema: z.ZodMiniType<Value>,
  text: string | null | undefined,
): Value | null => {
  try {
    return text ? schema.parse(JSON.parse(text)) : null
  } catch {
    return null
  }
}
