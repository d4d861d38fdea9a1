import type { Product } from "../billing";
import { getYearlyDiscount } from "../getYearlyDiscount";

function createProducts(monthlyPrice: number, yearlyPrice: number): Product[] {
  return [
    { id: "monthly", displayPrice: "", price: monthlyPrice },
    { id: "yearly", displayPrice: "", price: yearlyPrice },
  ];
}

it("compares yearly with 12 monthly payments", () => {
  expect(getYearlyDiscount(createProducts(1.99, 12.99))).toBe(0.46);
});

it("reports no discount if yearly is no cheaper", () => {
  expect(getYearlyDiscount(createProducts(1, 12))).toBeNull();
});

it("reports no discount if the store omits monthly", () => {
  expect(getYearlyDiscount(createProducts(1, 6).slice(1))).toBeNull();
});
