import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Titles a screen by its customer or person, once that is known. */
export function useTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
