import { findControlViolations } from './support/controlAudit'
import { expect, test } from './support/fixtures'
import { SAMPLE_GARAGE } from './support/sampleGarage'
import { SAMPLE_LOGS } from './support/sampleLogs'

test('every control of the main screens has a name, a role and a 44-point target', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: [...SAMPLE_GARAGE, ...SAMPLE_LOGS] })
  const auditScreen = async (loadedText: string | RegExp) => {
    await phone.getByText(loadedText).first().waitFor()
    expect.soft(await findControlViolations(phone.page), String(loadedText)).toEqual([])
  }
  /** Opens a screen, audits it and its nested screens, and returns. */
  const auditLinkedScreen = async (
    buttonName: string | RegExp,
    loadedText: string | RegExp,
    auditNestedScreens?: () => Promise<void>,
  ) => {
    await phone.press(buttonName)
    await auditScreen(loadedText)
    await auditNestedScreens?.()
    await phone.goBack()
  }

  await auditScreen('Golf R')
  await auditLinkedScreen('Add a car', 'Where to find it')
  await auditLinkedScreen('Settings', 'Language', () => auditLinkedScreen(/^Sign in/, 'Password'))
  await auditLinkedScreen(/Golf R/, 'Export PDF', async () => {
    await auditLinkedScreen('Edit car', 'Stock power')
    await auditLinkedScreen(/^Engine/, 'Airflow')
    await auditLinkedScreen(/^Build list/, 'Invested')
    await auditLinkedScreen(/^Export PDF/, 'Preview')
  })

  await phone.openTab('Catalog')
  await auditScreen('Two-way coilover kit')
  await auditLinkedScreen(/Two-way coilover kit/, 'On your car')
  await auditLinkedScreen(/^Cart/, 'Your cart is empty')

  await phone.openTab('Track')
  await auditScreen('Mont-Tremblant')
  await auditLinkedScreen(/^Mont-Tremblant/, 'Fastest first')
  await auditLinkedScreen('Add a lap', 'Tire pressures')

  await phone.openTab('Service')
  await auditScreen('Reminders and odometer')
  await auditLinkedScreen('Add an entry', 'Attach the bill')
  await auditLinkedScreen('Book a service', 'Karussell Autowerks')

  await phone.openTab('Assistant')
  await auditScreen('What should I do next?')
})
