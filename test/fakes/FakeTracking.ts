import type {Tracking, TrackingStatus} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeTracking extends FakeService<Tracking> implements Tracking {
  status: TrackingStatus = 'refused';
  permissionRequestCount = 0;

  async requestPermission(): Promise<TrackingStatus> {
    this.permissionRequestCount++;
    this.throwIfFailing('requestPermission');
    return this.status;
  }

  async getStatus(): Promise<TrackingStatus> {
    this.throwIfFailing('getStatus');
    return this.status;
  }
}
