import * as z from 'zod/mini'

const envSchema = z.object({
  apiUrl: z.url({ protocol: /^https?$/, error: 'EXPO_PUBLIC_API_URL must be an HTTP(S) URL' }),
  sentryDsn: z.optional(z.url({ error: 'EXPO_PUBLIC_SENTRY_DSN must be a URL' })),
  applePayMerchantId: z.optional(z.string()),
})

export const env = envSchema.parse({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  applePayMerchantId: process.env.EXPO_PUBLIC_APPLE_PAY_MERCHANT_ID || undefined,
})
