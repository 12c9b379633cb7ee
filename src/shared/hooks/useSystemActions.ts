import { useServices } from '../providers/AppContext'

/** System surfaces with their failure messages. Each resolves to whether it succeeded. */
interface SystemActions {
  copyText: (text: string, successMessage: string) => Promise<boolean>
  shareText: (text: string) => Promise<boolean>
  openUrl: (url: string) => Promise<boolean>
}

export function useSystemActions(): SystemActions {
  const { adapters, stores } = useServices()
  const { showToast } = stores.toast.getState()

  async function copyText(text: string, successMessage: string): Promise<boolean> {
    try {
      await adapters.clipboard.copyText(text)
      showToast(successMessage)
      return true
    } catch {
      showToast("Couldn't copy. Try again.")
      return false
    }
  }

  async function shareText(text: string): Promise<boolean> {
    try {
      return (await adapters.share.shareText(text)) === 'shared'
    } catch {
      showToast("Couldn't share. Try again.")
      return false
    }
  }

  async function openUrl(url: string): Promise<boolean> {
    if ((await adapters.browser.openUrl(url)) === 'opened') return true
    showToast("Couldn't open page", {
      label: 'Copy link',
      onPress: () => void copyText(url, 'Link copied'),
    })
    return false
  }

  return { copyText, shareText, openUrl }
}
