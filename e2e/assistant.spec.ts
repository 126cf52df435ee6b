import { expect, test } from './support/fixtures'
import type { Phone } from './support/Phone'
import { SAMPLE_GARAGE } from './support/sampleGarage'

const askQuestion = async (phone: Phone, question: string) => {
  await phone.openTab('Assistant')
  await phone.fill(phone.translate('assistant.inputLabel'), question)
  await phone.press(phone.translate('assistant.send'))
}

test('a symptom gets an answer from the build, with a part that opens', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })

  await askQuestion(phone, 'Pedal goes soft after 4 laps. I have $1,500.')

  await expect(phone.getByText(/your brakes are still stock/)).toBeVisible()
  await expect(phone.getByText(/already bought: Track pads/)).toBeVisible()
  await phone.press(/Racing brake fluid/)
  await expect(phone.getButton('Add to cart')).toBeVisible()
})

test('the disclaimer is shown before the first question', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })

  await phone.openTab('Assistant')

  await expect(phone.getByText('Not professional mechanical advice.')).toBeVisible()
})

test('a follow-up refers to the previous answer after a restart', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE, settings: { locale: 'fr' } })
  await askQuestion(phone, 'prépare mon char pour la piste avec 3 000 $')
  await expect(phone.getByText('29 restants')).toBeVisible()
  await phone.restart()

  await askQuestion(phone, 'moins cher?')

  await expect(phone.getByText(/Vous économisez/)).toBeVisible()
})

test('the spending of the whole build is totalled', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })

  await askQuestion(phone, 'how much have I spent?')

  await expect(phone.getByText(/You have spent \$8,884 on this car/)).toBeVisible()
})
