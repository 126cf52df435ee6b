import type { ApplePay, ApplePayLine, ApplePayRequest } from '@/platform/types'

/** The stand-in gateway selects its response by finding `decline` or `timeout` in the token. */
type ApplePayAction = 'approve' | 'decline' | 'timeout' | 'cancel'

const ACTION_LABELS: [ApplePayAction, string][] = [
  ['approve', 'Authorize payment'],
  ['decline', 'Use a declined card'],
  ['timeout', 'Authorize with a gateway timeout'],
  ['cancel', 'Cancel payment'],
]

const SHEET_STYLE =
  'box-sizing:border-box;width:100%;max-width:430px;margin:auto auto 0;padding:20px;border:0;' +
  'border-radius:16px 16px 0 0;font:16px system-ui,sans-serif'
const LINE_STYLE = 'display:flex;justify-content:space-between;gap:16px;margin:8px 0'
const BUTTON_STYLE =
  'width:100%;height:44px;margin-top:8px;border:0;border-radius:12px;font:inherit'

const createElement = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
) => {
  const element = document.createElement(tag)
  element.style.cssText = style
  element.append(...children)
  return element
}

const createLineElement = ({ label, amountCents }: ApplePayLine) =>
  createElement(
    'p',
    LINE_STYLE,
    createElement('span', '', label),
    `$${(amountCents / 100).toFixed(2)}`,
  )

const presentSheet = ({ lines, total }: ApplePayRequest) =>
  new Promise<ApplePayAction>((resolve) => {
    const buttons = ACTION_LABELS.map(([action, label]) => {
      const button = createElement('button', BUTTON_STYLE, label)
      button.onclick = () => resolve(action)
      return button
    })
    const title = createElement('h2', 'margin:0 0 16px', 'Apple Pay stand-in')
    const totalElement = createElement('strong', '', createLineElement(total))
    const sheet = createElement('dialog', SHEET_STYLE, title)
    sheet.append(...lines.map(createLineElement), totalElement, ...buttons)
    sheet.onclick = (event) => event.target instanceof HTMLButtonElement && sheet.close()
    sheet.onclose = () => {
      sheet.remove()
      resolve('cancel')
    }
    document.body.append(sheet)
    sheet.showModal()
  })

/** The browser preview's payment sheet: a dialog with one button per gateway response. */
export const applePayStandIn: ApplePay = {
  isAvailable: async () => true,
  requestPayment: async (request) => {
    const action = await presentSheet(request)
    if (action === 'cancel') return null
    return { token: `stand-in-token-${action}`, completePayment: async () => {} }
  },
}
