const MAX_TAP_DISTANCE = 10;

/** Unlike a touch screen, a mouse reports a click after a drag, so that a swipe would also press a button. */
export function cancelClickAfterDrag(): void {
  let pressPosition = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (pressPosition = { x, y }), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - pressPosition.x, event.y - pressPosition.y);
      if (isPointerClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
