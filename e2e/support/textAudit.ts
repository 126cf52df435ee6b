import type { Page } from '@playwright/test'

/** Runs in the page. */
const auditTexts = (): string[] => {
  const violations: string[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement
    if (!element?.checkVisibility() || element.closest('[aria-hidden=true]')) continue
    for (const match of (node.textContent ?? '').matchAll(/[\p{L}\d.,:’]{2,}/gu)) {
      const range = document.createRange()
      range.setStart(node, match.index)
      range.setEnd(node, match.index + match[0].length)
      if (new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1) {
        violations.push(`"${match[0]}" is split across lines`)
      }
    }
    const isOverflowing = element.scrollWidth > element.clientWidth + 1
    const isClamped =
      getComputedStyle(element).webkitLineClamp !== 'none' &&
      element.scrollHeight > element.clientHeight + 1
    if ((isOverflowing || isClamped) && element.clientWidth > 0) {
      violations.push(`"${node.textContent}" is truncated`)
    }
  }
  return violations
}

/** Describes each visible word that is split across lines, and each truncated text. */
export const findTextViolations = (page: Page): Promise<string[]> => page.evaluate(auditTexts)
