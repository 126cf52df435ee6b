import type { BrowserContext } from '@playwright/test'

interface ReactFiber {
  return: ReactFiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/** Runs in the page. Scales each text as a phone would, up to the limit in its React props. */
const scaleTexts = (fontScale: number) => {
  const scaledElements = new WeakSet<Element>()

  const getScale = (element: Element): number => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))
    let fiber: ReactFiber | null = fiberEntry?.[1] ?? null
    // The Text or TextInput component is at most four fibers above its element.
    for (let depth = 0; fiber && depth <= 4; depth++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    }
    return 1
  }

  const scaleNewElements = () =>
    document
      .querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')
      .forEach((element) => {
        const scale = scaledElements.has(element) ? 1 : getScale(element)
        scaledElements.add(element)
        if (scale !== 1) {
          const { fontSize, lineHeight } = getComputedStyle(element)
          element.style.fontSize = `${parseFloat(fontSize) * scale}px`
          element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
        }
      })

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true })
}

/** Emulates the phone's text size setting, which react-native-web ignores. */
export const emulateFontScale = async (
  context: BrowserContext,
  fontScale: number,
): Promise<void> => {
  await context.addInitScript(scaleTexts, fontScale)
  await context.route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch()
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`)
    await route.fulfill({ response, body })
  })
}
