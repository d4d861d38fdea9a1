const DRAG_DISTANCE = 10;

/**
 * On a phone, a drag cancels the press that it started on. A mouse still clicks
 * a control that moved with it, such as a button on a dragged sheet.
 */
export function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), true);
  addEventListener(
    "click",
    (event) => {
      // `detail` is 0 for a click from the keyboard or from a script.
      const isDrag =
        event.detail > 0 &&
        Math.hypot(event.x - start.x, event.y - start.y) > DRAG_DISTANCE;
      if (isDrag) event.stopPropagation();
    },
    true,
  );
}
