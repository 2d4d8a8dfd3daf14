// The native window around the React tree.
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

export interface AppWindowService {
  hideSplashScreen(): void;
  /** Makes native controls, such as the keyboard and pickers, follow the in-app theme. */
  applyTheme(colorScheme: 'dark' | 'unspecified', backgroundColor: string): void;
  /** Sends Android's back button to `onPress` alone. Returns the function that stops it. */
  interceptBackButton(onPress: () => void): () => void;
}

export const nativeAppWindow: AppWindowService = {
  hideSplashScreen: hide,
  applyTheme(colorScheme, backgroundColor) {
    Appearance.setColorScheme(colorScheme);
    void setBackgroundColorAsync(backgroundColor);
  },
  interceptBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
