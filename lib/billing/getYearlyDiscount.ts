import type { Product } from "./billing";

/**
 * Returns the fraction that yearly saves against 12 monthly payments, rounded
 * to a whole percent, or null if it saves nothing or either product is missing.
 */
export function getYearlyDiscount(products: Product[]): number | null {
  const yearly = products.find((product) => product.id === "yearly");
  const monthly = products.find((product) => product.id === "monthly");
  if (yearly === undefined || monthly === undefined) return null;
  const percent = Math.round(100 * (1 - yearly.price / (12 * monthly.price)));
  return percent > 0 ? percent / 100 : null;
}
