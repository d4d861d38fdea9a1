import { Children, Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

export function SettingsSection({
  title,
  footer,
  children,
}: {
  title: string;
  footer?: string;
  children: ReactNode;
}): ReactNode {
  const { i18n } = useTranslation();
  const backgroundColor = useColors().border;
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="strongCaption"
        color="secondaryText"
        style={styles.caption}
      >
        {/* textTransform ignores the app's language, and Turkish has a dotted capital I. */}
        {title.toLocaleUpperCase(i18n.language)}
      </AppText>
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View style={[styles.separator, { backgroundColor }]} />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  caption: { paddingHorizontal: 8 },
  separator: { height: 1 },
});
