import type { Page } from '@playwright/test'

import { MIN_TOUCH_SIZE } from '@/theme/metrics'

/** Runs in the page. */
const auditControls = (minSize: number): string[] => {
  const selector = 'button, a[href], input, textarea, [tabindex="0"]:not([role=presentation])'
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // innerText includes icon glyphs, which are in Unicode's private use areas.
      const name = (control.ariaLabel ?? control.innerText).replace(/\p{Co}/gu, '').trim()
      const { width, height } = control.getBoundingClientRect()
      const violations = [
        !name && 'no accessible name',
        !control.role && !control.matches('button, a, input, textarea') && 'no role',
        Math.round(Math.min(width, height)) < minSize && `touch target is ${width} x ${height}`,
      ]
      return violations
        .filter(Boolean)
        .map((violation) => `${name || control.outerHTML.slice(0, 120)}: ${violation}`)
    })
}

/** Describes each visible control that lacks a name, a role or a large enough touch target. */
export const findControlViolations = (page: Page): Promise<string[]> =>
  page.evaluate(auditControls, MIN_TOUCH_SIZE)
