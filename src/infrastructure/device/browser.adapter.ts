import * as WebBrowser from 'expo-web-browser'
import type { BrowserPort } from '@/core/ports/browser.port'

const HTTPS_URL = /^https:\/\/[^\s/]/

export function createBrowserAdapter(): BrowserPort {
  return {
    async openUrl(url) {
      if (!HTTPS_URL.test(url)) return 'refused'
      try {
        // Android resolves when the page opens, and iOS when the user closes it.
        const { type } = await WebBrowser.openBrowserAsync(url)
        // iOS returns `locked`, without loading `url`, while an earlier presentation is pending.
        return type === WebBrowser.WebBrowserResultType.LOCKED ? 'refused' : 'opened'
      } catch {
        return 'refused'
      }
    },
  }
}
