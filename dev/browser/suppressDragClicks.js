const DRAG_DISTANCE = 10;

/** A browser fires a click after a mouse drag, where a phone would not press the swiped row. */
export function suppressDragClicks() {
  let startX = 0;
  window.addEventListener('mousedown', (event) => (startX = event.clientX), true);
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - startX) > DRAG_DISTANCE)
        event.stopPropagation();
    },
    true,
  );
}
