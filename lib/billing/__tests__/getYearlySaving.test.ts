import type { Product } from "../billing";
import { getYearlySaving } from "../getYearlySaving";

function createProducts(monthlyPrice: number, yearlyPrice: number): Product[] {
  return [
    { id: "monthly", displayPrice: "", price: monthlyPrice },
    { id: "yearly", displayPrice: "", price: yearlyPrice },
  ];
}

it("compares yearly with 12 monthly payments", () => {
  expect(getYearlySaving(createProducts(1.99, 12.99))).toBe(0.46);
});

it("is null if yearly is no cheaper", () => {
  expect(getYearlySaving(createProducts(1, 12))).toBeNull();
});

it("is null if the store omits monthly", () => {
  expect(getYearlySaving(createProducts(1, 6).slice(1))).toBeNull();
});
