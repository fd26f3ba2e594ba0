import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Goes back when a page comes into view with nothing to show, as after a reload.
 * `hasContent` must keep its identity between renders.
 */
export function useLeaveUnless(hasContent: () => boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!hasContent()) navigation.goBack();
    }, [hasContent, navigation]),
  );
}
