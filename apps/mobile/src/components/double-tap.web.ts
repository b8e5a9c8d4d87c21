import { DOUBLE_TAP } from '@/theme';
import type * as Phone from './double-tap';

/**
 * In a page, a second click can also hit a field, a link or a sheet's backdrop. So the spot is
 * covered for a moment, and the second click reaches nothing at all.
 */
export const isSecondTap: typeof Phone.isSecondTap = (event) => {
  const click: unknown = event?.nativeEvent;
  // A press by keyboard or screen reader counts no clicks.
  if (!(click instanceof MouseEvent) || click.detail === 0) return false;

  const { ms, radius } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${click.clientX - radius}px`,
    top: `${click.clientY - radius}px`,
    padding: `${radius}px`,
    borderRadius: '50%',
    zIndex: 2 ** 31 - 1,
    cursor: 'pointer',
  });
  // A field that the first click has focused keeps the focus.
  cover.onmousedown = (press) => press.preventDefault();
  cover.animate(null, ms).onfinish = () => cover.remove();
  return false;
};
