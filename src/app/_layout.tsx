export { RootLayout as default } from '@/features/shell/RootLayout'

/** Puts the tabs under a screen that a link or notification opens. */
export const unstable_settings = { anchor: '(tabs)' }
