import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '../../routes';

/** Takes the place of a screen whose record has been deleted, and goes back. */
export function Leave() {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
