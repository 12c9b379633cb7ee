import { router } from 'expo-router'
import type { CustomCompanyForm } from '@/core/domain/cleanup/cleanup.target'
import type { LetterKind } from '@/core/domain/request/request.types'

// `navigate`, unlike `push`, does not stack a second copy of the screen on a double tap.

export function openCompany(companyId: string): void {
  router.navigate({ pathname: '/company/[companyId]', params: { companyId } })
}

export function openCleanupItem(companyId: string): void {
  router.navigate({ pathname: '/item/[companyId]', params: { companyId } })
}

export function openComposer(companyId: string, kind: LetterKind = 'erasure'): void {
  router.navigate({ pathname: '/request/[companyId]', params: { companyId, kind } })
}

export function openAddCompany(prefill: Partial<CustomCompanyForm> = {}): void {
  router.navigate({ pathname: '/add-company', params: prefill })
}

/** Closes every stacked screen and shows the tab. From a tab, use `router.navigate`. */
export function returnToTab(pathname: '/' | '/cleanup'): void {
  router.dismissTo(pathname)
}

export function closeScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
