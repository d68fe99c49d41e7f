import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';

interface HeaderOptions {
  title?: string;
  action?: ReactNode;
}

/** Sets the native header's title and its right-hand action from a screen's state. */
export function useHeaderOptions({ title = '', action }: HeaderOptions): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerRight: action ? () => action : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, action]);
}
