import { MAX_QUESTION_LENGTH } from '@/domain/chat'

import type { Phone } from '../support/Phone'
import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'

const openAssistant = async (phone: Phone) => {
  await phone.openTab('Assistant')
  await phone.getField(phone.translate('assistant.inputLabel')).waitFor()
}

const sendQuestion = async (phone: Phone, english: string, french: string) => {
  await phone.fill(
    phone.translate('assistant.inputLabel'),
    phone.locale === 'fr' ? french : english,
  )
  await phone.press(phone.translate('assistant.send'))
}

const waitForRemainingCount = (phone: Phone, count: number) =>
  phone.getByText(phone.translate('assistant.remaining', { count })).waitFor()

captureScreens('assistant', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await openAssistant(phone)
  await capture(phone, 'assistant-empty')

  await sendQuestion(
    phone,
    'Pedal goes soft after 4 laps. I have $1,500.',
    'La pédale devient molle après 4 tours. J’ai 1 500 $.',
  )
  await waitForRemainingCount(phone, 29)
  await capture(phone, 'assistant-answer')
  await phone.getButton(phone.translate('assistant.clear')).scrollIntoViewIfNeeded()
  await capture(phone, 'assistant-parts')

  await sendQuestion(phone, 'Anything cheaper?', 'Moins cher?')
  await waitForRemainingCount(phone, 28)
  await capture(phone, 'assistant-follow-up')
  await phone.restart()
  await openAssistant(phone)
  await capture(phone, 'assistant-reopened')
})

captureScreens('assistant states', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await openAssistant(phone)

  const pendingRoute = new Promise<() => Promise<void>>((resolve) => {
    void phone.page.route('**/assistant', (route) => resolve(() => route.abort()), { times: 1 })
  })
  await sendQuestion(phone, 'My car understeers', 'Mon char sous-vire')
  const failRequest = await pendingRoute
  await capture(phone, 'assistant-pending')
  await failRequest()
  await phone.getButton(phone.translate('common.retry')).waitFor()
  await capture(phone, 'assistant-error')

  await phone.setOffline(true)
  await capture(phone, 'assistant-offline')
  await phone.setOffline(false)

  const resetsAt = new Date(new Date().setUTCHours(29, 0, 0, 0)).toISOString()
  await phone.page.route('**/assistant', (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'assistant_limit_reached', message: '', details: { resetsAt } },
    }),
  )
  await phone.press(phone.translate('common.retry'))
  await capture(phone, 'assistant-limit')
})

captureScreens('long question', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await openAssistant(phone)
  const question = 'Pedal goes soft. '.repeat(MAX_QUESTION_LENGTH / 10)
  await phone.fill(phone.translate('assistant.inputLabel'), question)
  await capture(phone, 'assistant-too-long')
})
