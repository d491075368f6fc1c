import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen only, even on a double tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
