import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves a page whose subject is gone, or whose address was opened without one. */
export function useBackWithout(subject: unknown): void {
  const navigation = useNavigation();
  const isGone = !subject;
  useFocusEffect(useCallback(() => void (isGone && navigation.goBack()), [isGone, navigation]));
}
