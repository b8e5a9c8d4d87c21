import { createContext, useContext, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { largeTextFactor, USUAL_REM } from '@/theme/text-size';
import type * as Phone from './text';

// In a browser the theme's sizes are multiples of the root's size and of --large-text.
export { Text } from 'react-native';
export const useTextStyle: typeof Phone.useTextStyle = (style) => style;

const Scale = createContext(1);

export const LargeText: typeof Phone.LargeText = ({ isOn, children }) => {
  // The browser's size is read again whenever the window changes.
  useWindowDimensions();
  const root = document.documentElement;
  const browserScale = parseFloat(getComputedStyle(root).fontSize) / USUAL_REM;
  const factor = isOn ? largeTextFactor(browserScale) : 1;
  useLayoutEffect(() => {
    root.style.setProperty('--large-text', String(factor));
    return () => void root.style.removeProperty('--large-text');
  }, [root, factor]);
  return <Scale value={browserScale * factor}>{children}</Scale>;
};

export const useTextScale: typeof Phone.useTextScale = () => useContext(Scale);
