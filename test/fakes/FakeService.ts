/** Base class that lets a test make chosen methods of a fake reject. */
export class FakeService<Service> {
  private readonly failingMethodNames = new Set<keyof Service>();

  failOn(...methodNames: (keyof Service)[]): void {
    methodNames.forEach(methodName => this.failingMethodNames.add(methodName));
  }

  clearFailures(): void {
    this.failingMethodNames.clear();
  }

  protected throwIfFailing(methodName: keyof Service): void {
    if (this.failingMethodNames.has(methodName)) {
      throw new Error(`Injected failure in ${String(methodName)}`);
    }
  }
}
