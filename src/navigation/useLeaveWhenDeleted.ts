import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once the screen's record is gone, whether it was deleted here or on another device. */
export const useLeaveWhenDeleted = (isDeleted: boolean): void => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);
};
