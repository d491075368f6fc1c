import type {CardThemeIndex} from '../../types/model';
import {updateSettings, type StoreContext} from './storeContext';

export interface SettingsActions {
  requestTrackingOnce(): Promise<void>;
  completeOnboarding(): void;
  setCardTheme(cardTheme: CardThemeIndex): void;
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  const {store, services} = context;
  const {getState, setState} = store;

  return {
    async requestTrackingOnce() {
      if (getState().settings.trackingAsked) {
        return;
      }
      updateSettings(context, {trackingAsked: true});
      const status = await services.tracking
        .requestPermission()
        .catch(() => 'refused');
      setState({isTrackingGranted: status === 'granted'});
    },

    completeOnboarding() {
      updateSettings(context, {onboardingDone: true});
    },

    setCardTheme(cardTheme) {
      updateSettings(context, {cardTheme});
    },
  };
}
