const SECRET_PATTERNS = [
  /\b[A-HJ-NPR-Z0-9]{17}\b/gi, // VIN
  /[\w.+-]+(@|%40)[\w-]+(\.[\w-]+)+/g, // email address
  /\beyJ[\w-]+\.[\w-]+\.[\w-]+/g, // JSON Web Token
  /\bBearer \S+/g,
]

const redactText = (text: string): string =>
  SECRET_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)

/** Returns a copy of a JSON value with every VIN, email address and token replaced. */
export const redactSecrets = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value), (_key, item: unknown) =>
    typeof item === 'string' ? redactText(item) : item,
  )
