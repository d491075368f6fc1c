import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** A view whose changes Android announces. iOS needs useAnnouncement. */
export function LiveRegion(props: ViewProps): ReactElement {
  // View flattening would move the children out of the region.
  return <View aria-live="polite" collapsable={false} {...props} />;
}
