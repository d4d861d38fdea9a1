import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import type { Product, ProductId } from "../../lib/billing/billing";
import { getYearlyDiscount } from "../../lib/billing/getYearlyDiscount";
import { COMPACT_FONT_SCALE } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { ProductOption } from "./ProductOption";

interface ProductListProps {
  products: Product[];
  selectedProductId: ProductId;
  onSelect: (productId: ProductId) => void;
}

/** Three columns, which become rows for large text or once a name or price wraps. */
export function ProductList({
  products,
  selectedProductId,
  onSelect,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const { activeRequest } = useStore(useAppCore().purchaseStore.state);
  const { fontScale } = useWindowDimensions();
  const [hasWrapped, setHasWrapped] = useState(false);
  const isStacked = hasWrapped || fontScale > COMPACT_FONT_SCALE;
  return (
    <View style={styles.list}>
      <View
        role="radiogroup"
        aria-label={t("paywall.plans")}
        style={isStacked ? styles.rows : styles.columns}
      >
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            discount={
              product.id === "yearly" ? getYearlyDiscount(products) : null
            }
            isRow={isStacked}
            isSelected={product.id === selectedProductId}
            isDisabled={activeRequest !== null}
            onSelect={() => onSelect(product.id)}
            onTextWrap={() => setHasWrapped(true)}
          />
        ))}
      </View>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {t("paywall.renewalTerms")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  columns: { flexDirection: "row", gap: 8, paddingTop: 10 },
  rows: { gap: 8 },
});
