import type * as Phone from './focus';

export const refocus: typeof Phone.refocus = (taskId) =>
  requestAnimationFrame(() => {
    if (document.activeElement !== document.body) return;
    const task = `[data-testid="task-${taskId}"]`;
    const places = [
      `button${task}, ${task} button`,
      'button[aria-label="Select"]',
      'button[aria-pressed="true"]',
    ];
    places
      .flatMap((place) => [...document.querySelectorAll<HTMLElement>(place)])
      .find((element) => element.offsetParent)
      ?.focus({ preventScroll: true });
  });
