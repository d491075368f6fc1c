import type {ApiKeyStorage} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeApiKeyStorage
  extends FakeService<ApiKeyStorage>
  implements ApiKeyStorage
{
  apiKey: string | null = null;

  async getApiKey(): Promise<string | null> {
    this.throwIfFailing('getApiKey');
    return this.apiKey;
  }

  async setApiKey(apiKey: string): Promise<void> {
    this.throwIfFailing('setApiKey');
    this.apiKey = apiKey;
  }

  async removeApiKey(): Promise<void> {
    this.throwIfFailing('removeApiKey');
    this.apiKey = null;
  }
}
