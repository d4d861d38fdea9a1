import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SegmentedControl } from "../ui/SegmentedControl";

interface ComparisonToggleProps {
  isComparing: boolean;
  isDisabled?: boolean;
  onChange: (isComparing: boolean) => void;
}

export function ComparisonToggle({
  isComparing,
  isDisabled,
  onChange,
}: ComparisonToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("comparison.mode")}
      options={[
        { value: false, label: t("comparison.photo") },
        { value: true, label: t("comparison.compare") },
      ]}
      selectedValue={isComparing}
      isDisabled={isDisabled}
      style={styles.toggle}
      onSelect={onChange}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { flexShrink: 1, alignSelf: "center", width: 200 },
});
