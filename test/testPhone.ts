import { FakePhone } from "./fakes/phone.fake";

/** A new phone for each test of the importing file, at noon on a fake clock. */
export let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  phone = new FakePhone();
});

afterEach(() => {
  phone.disk.killProcess();
  jest.useRealTimers();
});

/** Runs everything that waits for no timer. The fakes do no real I/O. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
