import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Product, ProductId } from "../../lib/billing/billing";
import { getYearlyDiscount } from "../../lib/billing/getYearlyDiscount";
import { AppText } from "../ui/AppText";
import { ChoiceCard, RadioMark } from "../ui/ChoiceCard";
import { Pill } from "../ui/Pill";

interface ProductListProps {
  products: Product[];
  selectedProductId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({
  products,
  selectedProductId,
  onSelect,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const discount = getYearlyDiscount(products);
  return (
    <View role="radiogroup" style={styles.list}>
      {products.map(({ id, displayPrice }) => (
        <ChoiceCard
          key={id}
          title={t(`products.${id}`)}
          badge={
            id === "yearly" &&
            discount !== null && (
              <Pill
                label={t("paywall.discount", { discount })}
                color="success"
                fill="successFill"
                isSmall
              />
            )
          }
          subtitle={t(id === "lifetime" ? "paywall.payOnce" : "paywall.renews")}
          leading={<RadioMark isSelected={id === selectedProductId} />}
          trailing={
            <AppText variant="control">
              {t(`paywall.prices.${id}`, { price: displayPrice })}
            </AppText>
          }
          isSelected={id === selectedProductId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
