import type { BrowserPort } from '@/core/ports/browser.port'

export class FakeBrowser implements BrowserPort {
  result: 'opened' | 'refused' = 'opened'
  urls: string[] = []

  async openUrl(url: string) {
    this.urls.push(url)
    return this.result
  }
}
