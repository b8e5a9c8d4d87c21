/** A page has no haptic engine. */
export function confirmByTouch(): void {}
