import type {Tracking, TrackingStatus} from '../../types/services';

/** The release includes no ad SDK, so it has no reason to show the prompt. */
export const noopTracking: Tracking = {
  async requestPermission(): Promise<TrackingStatus> {
    return 'refused';
  },

  async getStatus(): Promise<TrackingStatus> {
    return 'refused';
  },
};
