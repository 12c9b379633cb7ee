export interface ClipboardPort {
  /** Rejects when `text` was not copied. */
  copyText(text: string): Promise<void>
}
