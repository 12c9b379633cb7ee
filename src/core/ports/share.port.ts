export interface SharePort {
  /** Rejects when the share sheet does not open. */
  shareText(text: string): Promise<'shared' | 'cancelled'>
}
