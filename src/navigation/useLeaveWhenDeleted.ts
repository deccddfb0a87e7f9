import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back once the screen's record is gone, whether it was deleted here or on another device. */
export const useLeaveWhenDeleted = (isDeleted: boolean): void => {
  const navigation = useNavigation();

  // `useIsFocused` would render the whole screen again whenever another one covers it.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );
};
