import type {Clipboard} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeClipboard extends FakeService<Clipboard> implements Clipboard {
  text = '';
  readCount = 0;

  async copyText(text: string): Promise<void> {
    this.throwIfFailing('copyText');
    this.text = text;
  }

  async readText(): Promise<string> {
    this.readCount++;
    this.throwIfFailing('readText');
    return this.text;
  }
}
