export interface BrowserPort {
  /** Never rejects. A `url` that is not https is refused. */
  openUrl(url: string): Promise<'opened' | 'refused'>
}
