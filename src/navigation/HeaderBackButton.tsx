import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../ui/components/IconButton';

export function HeaderBackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />;
}

export function HeaderCloseButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="close" accessibilityLabel="Close editor" onPress={navigation.goBack} />;
}
