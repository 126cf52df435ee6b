import fc from 'fast-check'

import { type ChatQuota, findCurrentQuota, splitHighlights } from '@/domain/chat'

const NOW_MS = Date.parse('2026-06-01T12:00:00Z')

const createQuota = (overrides: Partial<ChatQuota>): ChatQuota => ({
  userId: null,
  remainingCount: 29,
  resetsAt: '2026-06-02T04:00:00.000Z',
  ...overrides,
})

test('the current quota is the lowest count of the day', () => {
  const quotas = [createQuota({ remainingCount: 27 }), null, createQuota({ remainingCount: 28 })]

  expect(findCurrentQuota(quotas, null, NOW_MS)?.remainingCount).toBe(27)
})

test('a quota ends at its reset time', () => {
  const quota = createQuota({ remainingCount: 0, resetsAt: '2026-06-01T12:00:00.000Z' })

  expect(findCurrentQuota([quota], null, NOW_MS)).toBeUndefined()
})

test('the quota of the installation does not limit a signed-in user', () => {
  expect(findCurrentQuota([createQuota({ remainingCount: 0 })], 'user', NOW_MS)).toBeUndefined()
})

test('the longer of two overlapping highlights wins', () => {
  expect(splitHighlights('Buy Pads (front).', ['Pads', 'Pads (front)'])).toEqual([
    { text: 'Buy ', isHighlighted: false },
    { text: 'Pads (front)', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ])
})

test('the segments of any text add up to that text', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), (highlights) => {
      const text = highlights.join(' and ')

      const segments = splitHighlights(text, highlights)

      expect(segments.map((segment) => segment.text).join('')).toBe(text)
    }),
    { seed: 1 },
  )
})
