import type {ComponentProps, ReactElement} from 'react';
import type {AdBanner} from '../../types/services';
import {useDeviceState} from '../previewState';

export function SampleAdBanner({
  isPersonalized,
}: ComponentProps<AdBanner>): ReactElement | null {
  const isAdVisible = useDeviceState(state => state.isAdVisible);
  if (!isAdVisible) {
    return null;
  }
  return (
    <div className="preview-ad">
      Sample ad ({isPersonalized ? 'personalized' : 'non-personalized'})
    </div>
  );
}
