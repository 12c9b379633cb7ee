const MAX_TAP_DISTANCE = 10

/** On a phone a swipe cancels the press under it; a browser still fires `click`. */
export function suppressDragClicks(): void {
  let pointerDownX = 0
  window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true)
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0
      if (isPointerClick && Math.abs(event.clientX - pointerDownX) > MAX_TAP_DISTANCE)
        event.stopPropagation()
    },
    true
  )
}
