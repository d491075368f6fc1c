/** The release includes no ad SDK. A vendor's adapter replaces this component. */
export function NoopAdBanner(): null {
  return null;
}
