import * as Sentry from '@sentry/react-native'

import { createCrashReporter } from '@/platform/crashReporter'

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

test('without a DSN, nothing reaches Sentry', () => {
  createCrashReporter(undefined).reportError(new Error('failure'))

  expect(Sentry.init).not.toHaveBeenCalled()
  expect(Sentry.captureException).not.toHaveBeenCalled()
})

test.each([
  ['a VIN', 'WBS8M9C51J5K00000'],
  ['an email address', 'first.last+tag@example.com'],
  ['a token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl'],
])('%s is removed from an event', (_description, secret) => {
  createCrashReporter('https://key@sentry.example.com/1')
  const { beforeSend } = jest.mocked(Sentry.init).mock.calls[0]![0]

  const event = beforeSend!(
    { type: undefined, exception: { values: [{ value: `GET /x/${secret} failed` }] } },
    {},
  )

  expect(event).toEqual({ exception: { values: [{ value: 'GET /x/[redacted] failed' }] } })
})
