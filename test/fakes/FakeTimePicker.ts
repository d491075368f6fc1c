import type {TimePicker} from '../../types/services';
import {FakeService} from './FakeService';

type DialogTimePicker = Extract<TimePicker, {presentation: 'dialog'}>;

/** Android's form of the time picker. */
export class FakeTimePicker
  extends FakeService<DialogTimePicker>
  implements DialogTimePicker
{
  readonly presentation = 'dialog';
  /** The "HH:mm" that the user picks, or null to cancel. */
  timeToPick: string | null = null;
  readonly initialTimes: string[] = [];

  async pickTime(initialTime: string): Promise<string | null> {
    this.throwIfFailing('pickTime');
    this.initialTimes.push(initialTime);
    return this.timeToPick;
  }
}
