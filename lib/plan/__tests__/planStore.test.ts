import { phone } from "../../../test/testPhone";

it("restores the daily counts at midnight", async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 58, 30));
  phone.seedUsage({ captures: 10, imports: 5 });
  const { planStore } = await phone.launchCore();
  await jest.advanceTimersByTimeAsync(90_000);
  expect(planStore.state.getState().remainingCounts).toEqual({
    camera: 10,
    import: 5,
  });
});

it("becomes unverified when the cached entitlement lapses", async () => {
  phone.seedProPlan({ verifiedDaysAgo: 7 });
  phone.billing.mode = "offline";
  const { planStore } = await phone.launchCore();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(planStore.state.getState().status).toBe("unverified");
});

it("does not notify subscribers while the plan is unchanged", async () => {
  const { planStore } = await phone.launchCore();
  const listener = jest.fn();
  planStore.state.subscribe(listener);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(listener).not.toHaveBeenCalled();
});
