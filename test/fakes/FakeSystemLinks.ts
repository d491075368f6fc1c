import type {SystemLinks} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeSystemLinks
  extends FakeService<SystemLinks>
  implements SystemLinks
{
  openAppSettingsCount = 0;
  readonly openedUrls: string[] = [];

  async openAppSettings(): Promise<void> {
    this.throwIfFailing('openAppSettings');
    this.openAppSettingsCount++;
  }

  async openUrl(url: string): Promise<void> {
    this.throwIfFailing('openUrl');
    this.openedUrls.push(url);
  }
}
