import * as Sentry from '@sentry/react-native'

import { redactSecrets } from '@/platform/redactSecrets'
import type { CrashReporter } from '@/platform/types'

/** Starts Sentry. Without a DSN, the reporter does nothing. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (!dsn) {
    return { reportError: () => undefined }
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs with a VIN, and native crash reports bypass beforeSend.
    maxBreadcrumbs: 0,
    // sdkProcessingMetadata refers to Sentry's own objects and is never sent.
    beforeSend: ({ sdkProcessingMetadata, ...event }) => ({
      ...redactSecrets(event),
      sdkProcessingMetadata,
    }),
  })
  return { reportError: (error, extra) => void Sentry.captureException(error, { extra }) }
}
