// The browser page as the app's window. Escape stands in for Android's back button.
import type { AppWindowService } from '@/services/device/appWindow';

export const browserAppWindow: AppWindowService = {
  hideSplashScreen: () => undefined,
  applyTheme(colorScheme, backgroundColor) {
    document.documentElement.style.colorScheme = colorScheme === 'dark' ? 'dark' : 'light dark';
    document.body.style.backgroundColor = backgroundColor;
  },
  interceptBackButton(onPress) {
    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key === 'Escape') onPress();
    }
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  },
};
