import * as z from 'zod/mini'

const POSTAL_CODE_INITIALS = {
  AB: 'T',
  BC: 'V',
  MB: 'R',
  NB: 'E',
  NL: 'A',
  NS: 'B',
  NT: 'X',
  NU: 'X',
  ON: 'KLMNP',
  PE: 'C',
  QC: 'GHJ',
  SK: 'S',
  YT: 'Y',
}

export type Province = keyof typeof POSTAL_CODE_INITIALS

export const PROVINCES = Object.keys(POSTAL_CODE_INITIALS) as Province[]
export const MAX_ADDRESS_FIELD_LENGTH = 120

// Canada Post never uses D, F, I, O, Q or U.
const POSTAL_CODE_PATTERN = /^[ABCEGHJ-NPRSTVXY]\d[ABCEGHJ-NPRSTV-Z] \d[ABCEGHJ-NPRSTV-Z]\d$/

/** `h2x1y4` and `H2X-1Y4` become `H2X 1Y4`. */
const normalizePostalCode = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/^(.{3})(.+)$/, '$1 $2')

/** Returns the provinces that a complete or partial postal code can belong to. */
export const findProvincesByPostalCode = (text: string): Province[] => {
  const [initial] = normalizePostalCode(text)
  return initial ? PROVINCES.filter((code) => POSTAL_CODE_INITIALS[code].includes(initial)) : []
}

// Each message is an AddressError.
const optionalText = z.string().check(z.trim(), z.maxLength(MAX_ADDRESS_FIELD_LENGTH, 'tooLong'))
const requiredText = optionalText.check(z.minLength(1, 'required'))

export const shippingAddressSchema = z
  .object({
    name: requiredText,
    line1: requiredText,
    line2: optionalText,
    city: requiredText,
    province: z.enum(PROVINCES, 'required'),
    postalCode: z
      .string()
      .check(z.overwrite(normalizePostalCode), z.regex(POSTAL_CODE_PATTERN, 'invalidPostalCode')),
  })
  .check(
    z.refine(
      ({ postalCode, province }) => findProvincesByPostalCode(postalCode).includes(province),
      { path: ['postalCode'], error: 'provinceMismatch' },
    ),
  )

export type ShippingAddress = z.infer<typeof shippingAddressSchema>

export type AddressError = 'required' | 'tooLong' | 'invalidPostalCode' | 'provinceMismatch'

/** Returns the normalized address, or the first error of each invalid field. */
export const validateShippingAddress = (input: unknown) => {
  const { data, error } = shippingAddressSchema.safeParse(input)
  const errors: Record<string, AddressError> = {}
  for (const { path, message } of error?.issues ?? []) {
    errors[String(path[0])] ??= message as AddressError
  }
  return { address: data, errors }
}
